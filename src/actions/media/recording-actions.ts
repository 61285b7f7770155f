import { getFileName, joinPath } from '../../files/user-path';
import { UserError } from '../../i18n/user-error';
import { formatDateTime } from '../../macro/values/date-time';
import { defineAction } from '../define-action';
import {
  defineChoiceParam,
  defineDurationParam,
  definePathParam,
  defineTextParam,
} from '../params';
import { AUTOMATIC_START_PARAM, defineOutputParams } from './media-params';

const MAX_RECORDING_SECONDS = 12 * 3600;
/** The noise floor of 16-bit audio. */
const MIN_DECIBELS = -96;
const VIDEO_BIT_RATES = { standard: 4_000_000, high: 12_000_000 };
const PHOTO_DIRECTORY_NAMES = { camera: 'DCIM', screenshots: 'Screenshots', any: '' };

const RECORDING_OUTPUT = {
  type: 'json',
  defaultName: 'recording',
  mock: { path: 'Recordings/Recording.m4a', durationSeconds: 10 },
} as const;
const RECORDING_PARAMS = {
  ...defineOutputParams('Recordings/Recording.m4a'),
  quality: defineChoiceParam({
    options: ['voice', 'high'],
    optionKeyPrefix: 'media.quality',
    labelKey: 'media.param.quality',
    isAdvanced: true,
  }),
  startsAutomatically: AUTOMATIC_START_PARAM,
};

const recordAudio = defineAction({
  type: 'recordAudio',
  icon: 'mic',
  params: {
    durationSeconds: defineDurationParam({
      defaultValue: 10,
      minSeconds: 1,
      maxSeconds: MAX_RECORDING_SECONDS,
      labelKey: 'media.param.duration',
    }),
    ...RECORDING_PARAMS,
  },
  effects: ['audioRecorder'],
  permissions: ['microphone', 'notifications'],
  output: RECORDING_OUTPUT,
  suggestedNextTypes: ['playAudioFile'],
  example: { durationSeconds: 10 },
  executeStep: (params, { audioRecorder }) => audioRecorder.recordAudio(params),
});

const startAudioRecording = defineAction({
  type: 'startAudioRecording',
  icon: 'circle-dot',
  params: {
    ...RECORDING_PARAMS,
    durationSeconds: defineDurationParam({
      defaultValue: 3600,
      minSeconds: 1,
      maxSeconds: MAX_RECORDING_SECONDS,
      labelKey: 'media.param.maxDuration',
    }),
  },
  effects: ['audioRecorder'],
  permissions: ['microphone', 'notifications'],
  suggestedNextTypes: ['stopAudioRecording'],
  example: {},
  executeStep: (params, { audioRecorder }) => audioRecorder.startRecording(params),
});

const stopAudioRecording = defineAction({
  type: 'stopAudioRecording',
  icon: 'mic-off',
  params: {},
  effects: ['audioRecorder'],
  output: RECORDING_OUTPUT,
  example: {},
  executeStep: (_params, { audioRecorder }) => audioRecorder.stopRecording(),
});

function convertToDecibels(amplitude: number): number {
  return Math.max(MIN_DECIBELS, Math.round(200 * Math.log10(amplitude)) / 10);
}

const measureSoundLevel = defineAction({
  type: 'measureSoundLevel',
  icon: 'audio-lines',
  params: {
    durationSeconds: defineDurationParam({
      defaultValue: 2,
      minSeconds: 0.5,
      maxSeconds: 60,
      labelKey: 'media.param.duration',
    }),
    startsAutomatically: AUTOMATIC_START_PARAM,
  },
  effects: ['runCapture'],
  permissions: ['microphone', 'notifications'],
  output: {
    type: 'json',
    defaultName: 'soundLevel',
    mock: { averageDecibels: -40, peakDecibels: -20 },
  },
  suggestedNextTypes: ['evaluateCondition'],
  example: {},
  async executeStep({ durationSeconds, startsAutomatically }, { runCapture }) {
    const { rms, peak } = await runCapture(
      'microphone',
      startsAutomatically,
      ({ microphone }, signal) => microphone.measureLevel(durationSeconds * 1000, signal),
    );
    // Android delivers exact zeros, not an error, while the microphone is muted or taken.
    if (peak === 0) {
      throw new UserError('platformError.MICROPHONE_BUSY');
    }
    return { averageDecibels: convertToDecibels(rms), peakDecibels: convertToDecibels(peak) };
  },
});

const takePhoto = defineAction({
  type: 'takePhoto',
  icon: 'camera',
  params: {
    lens: defineChoiceParam({ options: ['back', 'front'] }),
    flash: defineChoiceParam({
      options: ['off', 'auto', 'on'],
      isVisible: ({ lens }) => lens !== 'front',
    }),
    ...defineOutputParams('Photos/Photo.jpg'),
    startsAutomatically: AUTOMATIC_START_PARAM,
  },
  effects: ['runCapture', 'fileWriter'],
  permissions: ['camera', 'notifications'],
  output: { type: 'text', defaultName: 'photoPath', mock: 'Photos/Photo.jpg' },
  suggestedNextTypes: ['saveToGallery', 'showOverlayImage'],
  example: { lens: 'back' },
  async executeStep(
    { lens, flash, path, ifExists, startsAutomatically },
    { runCapture, fileWriter },
  ) {
    await fileWriter.resolveDestination(path, ifExists);
    const outputPath = await fileWriter.createTemporaryPath('jpg');
    await runCapture('camera', startsAutomatically, ({ camera }, signal) =>
      camera.takePhoto({ outputPath, lens, flash }, signal),
    );
    return fileWriter.commitFile(outputPath, path, ifExists);
  },
});

const recordScreen = defineAction({
  type: 'recordScreen',
  icon: 'video',
  params: {
    durationSeconds: defineDurationParam({
      defaultValue: 15,
      minSeconds: 1,
      maxSeconds: 180,
      labelKey: 'media.param.duration',
    }),
    ...defineOutputParams('Recordings/Screen.mp4'),
    quality: defineChoiceParam({
      options: ['standard', 'high'],
      optionKeyPrefix: 'media.quality',
      labelKey: 'media.param.quality',
      isAdvanced: true,
    }),
  },
  effects: ['recordScreen', 'fileWriter'],
  permissions: ['notifications'],
  privilege: 'shell',
  output: { type: 'text', defaultName: 'videoPath', mock: 'Recordings/Screen.mp4' },
  suggestedNextTypes: ['saveToGallery'],
  example: { durationSeconds: 15 },
  async executeStep({ durationSeconds, quality, path, ifExists }, context) {
    const { fileWriter } = context;
    await fileWriter.resolveDestination(path, ifExists);
    const outputPath = await fileWriter.createTemporaryPath('mp4');
    await context.recordScreen({ outputPath, durationSeconds, bitRate: VIDEO_BIT_RATES[quality] });
    return fileWriter.commitFile(outputPath, path, ifExists);
  },
});

const getLatestPhoto = defineAction({
  type: 'getLatestPhoto',
  icon: 'images',
  params: {
    source: defineChoiceParam({ options: ['camera', 'screenshots', 'any'] }),
    directory: definePathParam({ target: 'directory', access: 'write', defaultValue: 'Photos' }),
  },
  effects: ['mediaLibrary', 'fileWriter'],
  permissions: ['photos'],
  output: {
    type: 'json',
    defaultName: 'photo',
    mock: {
      path: 'Photos/IMG_0042.jpg',
      name: 'IMG_0042.jpg',
      addedAt: '2027-01-11T09:30:00+01:00',
    },
  },
  suggestedNextTypes: ['showOverlayImage', 'setWallpaper'],
  example: { source: 'camera' },
  async executeStep({ source, directory }, { mediaLibrary, fileWriter, clock }) {
    const localPath = await fileWriter.createTemporaryPath();
    const photo = await mediaLibrary.copyLatestPhoto(PHOTO_DIRECTORY_NAMES[source], localPath);
    if (!photo) {
      throw new UserError('media.error.noPhoto');
    }
    const path = await fileWriter.commitFile(
      localPath,
      joinPath(directory, getFileName(photo.name)),
      'keepBoth',
    );
    return {
      path,
      name: photo.name,
      addedAt: formatDateTime(photo.addedEpochMs, clock.getTimeZone()),
    };
  },
});

const saveToGallery = defineAction({
  type: 'saveToGallery',
  icon: 'image-down',
  params: { path: definePathParam(), album: defineTextParam({ defaultValue: 'Tapwren' }) },
  effects: ['mediaLibrary', 'fileReader'],
  example: { path: 'Photos/Photo.jpg' },
  executeStep({ path, album }, { mediaLibrary, fileReader }) {
    // Android hides a directory whose name starts with a dot.
    if (/^\.|[/\\]/.test(album.trim())) {
      throw new UserError('media.error.albumName');
    }
    return fileReader.withLocalPath(path, (localPath) =>
      mediaLibrary.saveToGallery(localPath, getFileName(path), album.trim()),
    );
  },
});

const setWallpaper = defineAction({
  type: 'setWallpaper',
  icon: 'wallpaper',
  params: {
    path: definePathParam({ extensions: ['jpg', 'jpeg', 'png', 'webp'] }),
    target: defineChoiceParam({ options: ['both', 'home', 'lock'] }),
  },
  effects: ['mediaLibrary', 'fileReader'],
  example: { path: 'Photos/Photo.jpg' },
  executeStep: ({ path, target }, { mediaLibrary, fileReader }) =>
    fileReader.withLocalPath(path, (localPath) => mediaLibrary.setWallpaper(localPath, target)),
});

export const recordingActions = [
  recordAudio,
  startAudioRecording,
  stopAudioRecording,
  measureSoundLevel,
  takePhoto,
  recordScreen,
  getLatestPhoto,
  saveToGallery,
  setWallpaper,
];
