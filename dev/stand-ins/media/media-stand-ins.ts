import { createStore, type StoreApi } from 'zustand/vanilla';
import { encodeWav } from '../../../src/media/tone';
import type {
  AudioStream,
  MediaPlatform,
  MediaSession,
  PlayerCommand,
} from '../../../src/platform/media';
import { PlatformError } from '../../../src/platform/platform-error';
import type { DeviceStandIns } from '../device/device-stand-ins';
import type { SimulatedDeviceState } from '../device/simulated-device-state';
import type { StandInEnvironment } from '../environment';
import type { FilesStandIns } from '../files/files-stand-ins';
import type { OverlayStandIns } from '../overlay/overlay-stand-ins';
import type { ShellStandIns } from '../shell/shell-stand-ins';

const SOUND_DURATION_MS = 1_000;
const PROMPT_ID = 'capturePrompt';
/** A 1 by 1 GIF. It stands for every photo and video. */
const PICTURE_BYTES = Uint8Array.from(
  atob('R0lGODlhAQABAIAAAAps6AAAACwAAAAAAQABAAACAkQBADs='),
  (character) => character.charCodeAt(0),
);

export interface SimulatedMediaState {
  session: MediaSession | null;
  mutedNames: (AudioStream | 'microphone')[];
  callVolume: number;
  /** The title of the capture service's notification. */
  captureNotice: string | null;
  playingCount: number;
  peakAmplitude: number;
  spokenText: string;
  hasPhoto: boolean;
  history: string[];
}

export interface MediaStandIns extends MediaPlatform {
  simulatedMedia: { state: StoreApi<SimulatedMediaState>; pressStop(): void };
}

export function createMediaStandIns(
  { clock, conditions }: StandInEnvironment,
  {
    fileSystem,
    simulatedDevice,
    simulatedOverlays,
    simulatedShell,
  }: FilesStandIns & DeviceStandIns & ShellStandIns & OverlayStandIns,
): MediaStandIns {
  const state = createStore<SimulatedMediaState>(() => ({
    session: {
      packageName: 'com.example.music',
      appName: 'Music',
      title: 'Morning Song',
      artist: 'The Wrens',
      album: 'Dawn',
      isPlaying: false,
      canSeek: true,
      positionMs: 42_000,
      durationMs: 215_000,
    },
    mutedNames: [],
    callVolume: 3,
    captureNotice: null,
    playingCount: 0,
    peakAmplitude: 0.1,
    spokenText: 'turn on the lights',
    hasPhoto: true,
    history: [],
  }));
  const { getState, setState } = state;
  const stopListeners = new Set<() => void>();
  const recordEvent = (text: string): void =>
    setState(({ history }) => ({ history: [...history, text] }));
  const writeSilence = (path: string): Promise<void> =>
    fileSystem.writeLocalFile(path, encodeWav(new Int16Array(32_000)));
  const getVolumes = (): SimulatedDeviceState['volumes'] =>
    simulatedDevice.state.getState().volumes;
  const listWindows = simulatedOverlays.state.getState;
  const setMuted = async (
    name: SimulatedMediaState['mutedNames'][number],
    isMuted: boolean,
  ): Promise<void> =>
    setState(({ mutedNames }) => ({
      mutedNames: isMuted ? [...mutedNames, name] : mutedNames.filter((other) => other !== name),
    }));

  function throwUnless(condition: unknown, code: string): void {
    if (!condition) {
      throw new PlatformError(code, `The simulated phone reports ${code}.`);
    }
  }

  async function controlPlayer(command: PlayerCommand | number): Promise<void> {
    const { session } = getState();
    recordEvent(`Player: ${command}`);
    if (session && typeof command === 'number') {
      setState({ session: { ...session, positionMs: command } });
    } else if (session) {
      setState({ session: { ...session, isPlaying: command !== 'pause' && command !== 'stop' } });
    }
  }

  async function playFor(
    durationMs: number,
    signal: AbortSignal,
    onStart: () => void,
  ): Promise<void> {
    setState(({ playingCount }) => ({ playingCount: playingCount + 1 }));
    onStart();
    await clock
      .sleep(durationMs, signal)
      .finally(() => setState(({ playingCount }) => ({ playingCount: playingCount - 1 })));
  }

  simulatedShell.addCommandHandler(async ({ command, outputPath }) => {
    if (!command.includes('/data/local/tmp/tapwren-') || !command.endsWith('.mp4')) {
      return undefined;
    }
    await (outputPath && fileSystem.writeLocalFile(outputPath, PICTURE_BYTES));
    return {};
  });

  return {
    simulatedMedia: { state, pressStop: () => stopListeners.forEach((listener) => listener()) },
    mediaSessions: {
      listSessions: async () => [getState().session ?? []].flat(),
      controlSession: (_packageName, command) => controlPlayer(command),
      sendMediaKey: controlPlayer,
      isMusicActive: async () => getState().session?.isPlaying === true,
    },
    audioOutput: {
      async playSound({ source, isLooping, stream }, signal, onStart) {
        throwUnless(source.type !== 'url' || conditions.getState().isOnline, 'AUDIO_UNPLAYABLE');
        recordEvent(`Played ${source.location.split('/').at(-1)} as ${stream}`);
        await playFor(isLooping ? 86_400_000 : SOUND_DURATION_MS, signal, onStart);
      },
      async speakText({ textChunks, outputPath }, signal, onStart) {
        if (outputPath) {
          return writeSilence(outputPath);
        }
        textChunks.forEach((text) => recordEvent(`Said: ${text}`));
        await playFor(SOUND_DURATION_MS, signal, onStart);
      },
    },
    volumeControl: {
      getVolume: async (stream) => ({
        index: stream === 'call' ? getState().callVolume : getVolumes()[stream],
        minIndex: stream === 'call' || stream === 'alarm' ? 1 : 0,
        maxIndex: stream === 'media' ? 15 : 7,
        isMuted: getState().mutedNames.includes(stream),
      }),
      setVolumeIndex: async (stream, index) =>
        stream === 'call'
          ? setState({ callVolume: index })
          : simulatedDevice.applyChange({ volumes: { ...getVolumes(), [stream]: index } }),
      setStreamMuted: setMuted,
      isMicrophoneMuted: async () => getState().mutedNames.includes('microphone'),
      setMicrophoneMuted: (isMuted) => setMuted('microphone', isMuted),
      async listOutputs() {
        const { type, name } = simulatedDevice.state.getState().headphones;
        return [{ type: 'speaker', name: 'Phone' }, ...(type === 'none' ? [] : [{ type, name }])];
      },
    },
    captureAccess: {
      openPrompt: async (prompt) =>
        simulatedOverlays.state.setState({
          windows: [
            ...listWindows().windows,
            { ...prompt, id: PROMPT_ID, placement: { type: 'dialog', onBack: () => undefined } },
          ],
        }),
      closePrompt: async () =>
        simulatedOverlays.state.setState({
          windows: listWindows().windows.filter(({ id }) => id !== PROMPT_ID),
        }),
      async startService(_device, { title }) {
        throwUnless(
          conditions.getState().isAppInForeground ||
            listWindows().windows.some(({ id }) => id === PROMPT_ID),
          'CAPTURE_REFUSED',
        );
        setState({ captureNotice: title });
      },
      stopService: async () => setState({ captureNotice: null }),
      subscribeToStopRequests(listener) {
        stopListeners.add(listener);
        return () => stopListeners.delete(listener);
      },
    },
    microphone: {
      async recordAudio({ outputPath, maxDurationMs }, stopSignal, onStart) {
        throwUnless(getState().captureNotice, 'MICROPHONE_BUSY');
        const startMs = clock.getElapsedMs();
        onStart();
        await clock.sleep(maxDurationMs, stopSignal).catch(() => undefined);
        const durationMs = clock.getElapsedMs() - startMs;
        await writeSilence(outputPath);
        return durationMs;
      },
      async measureLevel(durationMs, signal) {
        await clock.sleep(durationMs, signal);
        return { rms: getState().peakAmplitude / 10, peak: getState().peakAmplitude };
      },
      async recognizeSpeech() {
        throwUnless(getState().spokenText, 'NO_SPEECH');
        return getState().spokenText;
      },
    },
    camera: {
      async takePhoto({ outputPath }) {
        throwUnless(getState().captureNotice, 'CAMERA_FAILED');
        await fileSystem.writeLocalFile(outputPath, PICTURE_BYTES);
      },
    },
    mediaLibrary: {
      async readMediaInfo(localPath) {
        const bytes = await fileSystem.readLocalFile(localPath);
        throwUnless(String.fromCharCode(...bytes.slice(8, 12)) === 'WAVE', 'MEDIA_UNREADABLE');
        const bitRate = new DataView(bytes.buffer, bytes.byteOffset).getUint32(28, true) * 8;
        return {
          title: '',
          artist: '',
          album: '',
          mimeType: 'audio/x-wav',
          width: 0,
          height: 0,
          bitRate,
          durationMs: ((bytes.length - 44) * 8000) / bitRate,
        };
      },
      async copyLatestPhoto(_directoryName, outputPath) {
        await fileSystem.writeLocalFile(outputPath, PICTURE_BYTES);
        return getState().hasPhoto
          ? { name: 'IMG_0042.jpg', addedEpochMs: clock.getEpochMs() }
          : null;
      },
      async saveToGallery(_localPath, fileName, album) {
        throwUnless(/\.(jpe?g|png|gif|webp|mp4)$/i.test(fileName), 'NOT_GALLERY_MEDIA');
        recordEvent(`Gallery: ${album}/${fileName}`);
      },
      setWallpaper: async (_localPath, target) => recordEvent(`Wallpaper: ${target}`),
    },
  };
}
