import { noop } from 'es-toolkit';
import type { StepContext } from '../engine/step-context';
import type {
  AudioOutput,
  Camera,
  CaptureDevice,
  MediaLibrary,
  Microphone,
  VolumeControl,
} from '../platform/media';
import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import type { Features } from '../runtime/features';
import { AudioRecorder, type Recording, type RecordingOptions } from './audio-recorder';
import { Capture } from './capture';
import { Players } from './players';
import { recordScreen, type ScreenRecordingRequest } from './screen-recording';
import { Sounds } from './sounds';

type StepRecordingOptions = Omit<RecordingOptions, 'macroName'>;

export interface MediaEffects {
  players: Players;
  sounds: Sounds;
  audioOutput: AudioOutput;
  volumeControl: VolumeControl;
  mediaLibrary: MediaLibrary;
  audioRecorder: {
    recordAudio(options: StepRecordingOptions): Promise<Recording>;
    startRecording(options: StepRecordingOptions): Promise<void>;
    stopRecording(): Promise<Recording>;
  };
  /** Prompts when the app is in the background, and shows that device is on while task runs. */
  runCapture: <Result>(
    device: CaptureDevice,
    startsAutomatically: boolean,
    task: (
      hardware: { microphone: Microphone; camera: Camera },
      signal: AbortSignal,
    ) => Promise<Result>,
  ) => Promise<Result>;
  /** The file is deleted when readFile ends. A player that has opened it keeps playing. */
  withTemporaryFile: (
    bytes: Uint8Array,
    readFile: (localPath: string) => Promise<void>,
  ) => Promise<void>;
  recordScreen: (request: ScreenRecordingRequest) => Promise<void>;
}

export type MediaFeature = Feature<MediaEffects>;

export function createMediaFeature(
  core: CoreServices,
  { files, shell, overlay }: Pick<Features, 'files' | 'shell' | 'overlay'>,
): MediaFeature {
  const { platform } = core;
  const sounds = new Sounds(core);
  const capture = new Capture(core, overlay);
  const recorder = new AudioRecorder(platform, files, capture);

  function createAudioRecorder({ run, signal }: StepContext): MediaEffects['audioRecorder'] {
    const macroName = run.macro.name;
    return {
      recordAudio: (options) => recorder.recordAudio({ ...options, macroName }, signal, noop),
      startRecording: (options) => recorder.startRecording({ ...options, macroName }, signal),
      stopRecording: () => recorder.stopRecording(),
    };
  }

  function createCaptureRunner({ run, signal }: StepContext): MediaEffects['runCapture'] {
    return (device, startsAutomatically, task) =>
      capture.runCapture(
        { device, startsAutomatically, macroName: run.macro.name },
        signal,
        (captureSignal) => task(platform, captureSignal),
      );
  }

  function createScreenRecorder({ signal }: StepContext): MediaEffects['recordScreen'] {
    return (request) =>
      recordScreen(
        { shell, notifications: platform.macroNotifications },
        request,
        core.createId(),
        signal,
      );
  }

  const withTemporaryFile: MediaEffects['withTemporaryFile'] = (bytes, readFile) =>
    files.withFiles(async (fileWriter) => {
      const localPath = await fileWriter.createTemporaryPath();
      await platform.fileSystem.writeLocalFile(localPath, bytes);
      await readFile(localPath);
    });

  return {
    effects: {
      withTemporaryFile: provideService(withTemporaryFile),
      players: { createService: ({ clock }) => new Players(platform, clock) },
      sounds: provideService(sounds),
      audioOutput: provideService(platform.audioOutput),
      volumeControl: provideService(platform.volumeControl),
      mediaLibrary: provideService(platform.mediaLibrary),
      audioRecorder: { createService: createAudioRecorder },
      runCapture: { createService: createCaptureRunner },
      recordScreen: { createService: createScreenRecorder },
    },
    start() {
      platform.foregroundService.subscribeToStopRequests(() => sounds.stopSounds());
    },
  };
}
