import type { CodegenTypes } from 'react-native';
import type { CaptureAccess, MediaPlatform } from '../../platform/media';
import { callCancellable } from '../call-cancellable';
import { serializeWindow, type Callbacks } from '../overlay/serialize-window';
import NativeCapture from '../specs/NativeCapture';
import NativeMediaLibrary from '../specs/NativeMediaLibrary';
import NativeMediaSessions from '../specs/NativeMediaSessions';
import NativeMicrophone from '../specs/NativeMicrophone';
import NativeSound from '../specs/NativeSound';
import NativeVolume from '../specs/NativeVolume';

async function parseResult<Result>(json: Promise<string>): Promise<Result> {
  return JSON.parse(await json) as Result;
}

/** Calls onStart when the module reports that the request has started. */
async function observeStart<Result>(
  module: { onStarted: CodegenTypes.EventEmitter<number> },
  requestId: number,
  onStart: () => void,
  startRequest: () => Promise<Result>,
): Promise<Result> {
  const subscription = module.onStarted((startedId) =>
    startedId === requestId ? onStart() : undefined,
  );
  try {
    return await startRequest();
  } finally {
    subscription.remove();
  }
}

function callSound(
  method: 'playSound' | 'speakText',
  request: object,
  signal: AbortSignal,
  onStart: () => void,
): Promise<void> {
  return callCancellable(
    signal,
    (id) =>
      observeStart(NativeSound, id, onStart, () =>
        NativeSound[method](id, JSON.stringify(request)),
      ),
    (id) => NativeSound.cancelRequest(id),
  );
}

function createCaptureAccess(): CaptureAccess {
  let promptCallbacks: Callbacks = new Map();
  NativeCapture.onPromptCallback((callbackId) => promptCallbacks.get(callbackId)?.(undefined));
  return {
    openPrompt(prompt) {
      const { json, callbacks } = serializeWindow(prompt);
      promptCallbacks = callbacks;
      return NativeCapture.openPrompt(json);
    },
    closePrompt: () => NativeCapture.closePrompt(),
    startService: (device, notice) =>
      NativeCapture.startService(JSON.stringify({ device, ...notice })),
    stopService: () => NativeCapture.stopService(),
    subscribeToStopRequests(listener) {
      const subscription = NativeCapture.onStopRequested(listener);
      return () => subscription.remove();
    },
  };
}

export function createAndroidMediaPlatform(): MediaPlatform {
  const cancelMicrophone = (id: number): void => NativeMicrophone.cancelRequest(id);
  return {
    mediaSessions: {
      listSessions: () => parseResult(NativeMediaSessions.listSessions()),
      controlSession: (packageName, command) =>
        typeof command === 'number'
          ? NativeMediaSessions.controlSession(packageName, 'seek', command)
          : NativeMediaSessions.controlSession(packageName, command, 0),
      sendMediaKey: (command) => NativeMediaSessions.sendMediaKey(command),
      isMusicActive: () => NativeMediaSessions.isMusicActive(),
    },
    audioOutput: {
      playSound: (...call) => callSound('playSound', ...call),
      speakText: (...call) => callSound('speakText', ...call),
    },
    volumeControl: {
      getVolume: (stream) => parseResult(NativeVolume.getVolume(stream)),
      setVolumeIndex: (...call) => NativeVolume.setVolumeIndex(...call),
      setStreamMuted: (...call) => NativeVolume.setStreamMuted(...call),
      isMicrophoneMuted: () => NativeVolume.isMicrophoneMuted(),
      setMicrophoneMuted: (isMuted) => NativeVolume.setMicrophoneMuted(isMuted),
      listOutputs: () => parseResult(NativeVolume.listOutputs()),
    },
    captureAccess: createCaptureAccess(),
    microphone: {
      recordAudio: (request, stopSignal, onStart) =>
        callCancellable(
          stopSignal,
          (id) =>
            observeStart(NativeMicrophone, id, onStart, () =>
              NativeMicrophone.recordAudio(id, JSON.stringify(request)),
            ),
          () => NativeMicrophone.finishRecording(),
        ),
      measureLevel: (durationMs, signal) =>
        parseResult(
          callCancellable(
            signal,
            (id) => NativeMicrophone.measureLevel(id, durationMs),
            cancelMicrophone,
          ),
        ),
      recognizeSpeech: (language, signal) =>
        callCancellable(
          signal,
          (id) => NativeMicrophone.recognizeSpeech(id, language),
          cancelMicrophone,
        ),
    },
    camera: {
      takePhoto: (request, signal) =>
        callCancellable(
          signal,
          (id) => NativeCapture.takePhoto(id, JSON.stringify(request)),
          (id) => NativeCapture.cancelRequest(id),
        ),
    },
    mediaLibrary: {
      readMediaInfo: (localPath) => parseResult(NativeMediaLibrary.readMediaInfo(localPath)),
      copyLatestPhoto: (...call) => parseResult(NativeMediaLibrary.copyLatestPhoto(...call)),
      saveToGallery: (...call) => NativeMediaLibrary.saveToGallery(...call),
      setWallpaper: (...call) => NativeMediaLibrary.setWallpaper(...call),
    },
  };
}
