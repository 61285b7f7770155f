import type { StepContext } from '../../engine/step-context';
import type { MediaEffects } from '../../media/media-feature';
import { synthesizeTone } from '../../media/tone';
import type { AudioStream, SoundRequest } from '../../platform/media';
import { defineAction } from '../define-action';
import { defineUrlParam } from '../http/http-params';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDurationParam,
  defineNumberParam,
  definePathParam,
  makeOptional,
} from '../params';
import { defineStreamParam, WAITS_FOR_END_PARAM } from './media-params';

const VOLUME_PARAM = defineNumberParam({
  min: 0,
  max: 100,
  defaultValue: 100,
  isAdvanced: true,
  labelKey: 'media.param.loudness',
});
const STREAM_PARAM = defineStreamParam({ isAdvanced: true, labelKey: 'media.param.playAs' });
const SYSTEM_SOUND_STREAMS = {
  notification: 'notification',
  alarm: 'alarm',
  ringtone: 'ring',
} as const;
/** A repeating sound without a limit could not be ended once its run is over. */
const DEFAULT_LOOP_SECONDS = 60;

interface PlaybackParams {
  stream: AudioStream;
  volumePercent: number;
  waitsForEnd: boolean;
  isLooping?: boolean;
  maxSeconds?: number;
}

function playSource(
  source: SoundRequest['source'],
  {
    stream,
    volumePercent,
    waitsForEnd,
    isLooping = false,
    maxSeconds = isLooping ? DEFAULT_LOOP_SECONDS : undefined,
  }: PlaybackParams,
  { sounds, audioOutput, signal }: StepContext & Pick<MediaEffects, 'sounds' | 'audioOutput'>,
): Promise<void> {
  const request = { source, stream, volume: volumePercent / 100, isLooping };
  return sounds.playSound(
    {
      kind: 'audio',
      waitsForEnd,
      maxDurationMs: maxSeconds === undefined ? undefined : maxSeconds * 1000,
      startSound: (soundSignal, onStart) => audioOutput.playSound(request, soundSignal, onStart),
    },
    signal,
  );
}

const playAudioFile = defineAction({
  type: 'playAudioFile',
  icon: 'file-play',
  params: {
    source: defineChoiceParam({ options: ['file', 'url'] }),
    path: definePathParam({
      extensions: ['mp3', 'm4a', 'aac', 'wav', 'ogg', 'opus', 'flac'],
      isVisible: ({ source }) => source !== 'url',
    }),
    url: defineUrlParam({ isVisible: ({ source }) => source === 'url' }),
    waitsForEnd: WAITS_FOR_END_PARAM,
    isLooping: defineBooleanParam({ isAdvanced: true }),
    maxSeconds: makeOptional(
      defineDurationParam({ minSeconds: 1, isAdvanced: true, labelKey: 'media.param.maxDuration' }),
    ),
    stream: STREAM_PARAM,
    volumePercent: VOLUME_PARAM,
  },
  effects: ['sounds', 'audioOutput', 'fileReader'],
  suggestedNextTypes: ['stopAudio'],
  example: { path: 'chime.mp3' },
  getSentenceVariant: ({ source }) => (source === 'url' ? 'url' : undefined),
  async executeStep(params, context) {
    const location =
      params.source === 'url' ? params.url : await context.fileReader.resolveLocalPath(params.path);
    await playSource({ type: params.source, location }, params, context);
  },
});

const playSystemSound = defineAction({
  type: 'playSystemSound',
  icon: 'bell-ring',
  params: {
    sound: defineChoiceParam({ options: ['notification', 'alarm', 'ringtone'] }),
    maxSeconds: defineDurationParam({
      defaultValue: 10,
      minSeconds: 1,
      maxSeconds: 600,
      labelKey: 'media.param.maxDuration',
    }),
    waitsForEnd: WAITS_FOR_END_PARAM,
    volumePercent: VOLUME_PARAM,
  },
  effects: ['sounds', 'audioOutput'],
  example: { sound: 'notification' },
  executeStep: (params, context) =>
    playSource(
      { type: 'system', location: params.sound },
      { ...params, stream: SYSTEM_SOUND_STREAMS[params.sound] },
      context,
    ),
});

const playTone = defineAction({
  type: 'playTone',
  icon: 'audio-waveform',
  params: {
    frequency: defineNumberParam({ min: 20, max: 15_000, defaultValue: 880 }),
    durationSeconds: defineDurationParam({ defaultValue: 0.2, minSeconds: 0.02, maxSeconds: 10 }),
    beepCount: defineNumberParam({ min: 1, max: 10, isInteger: true, defaultValue: 1 }),
    waitsForEnd: WAITS_FOR_END_PARAM,
    stream: STREAM_PARAM,
    volumePercent: VOLUME_PARAM,
  },
  effects: ['sounds', 'audioOutput', 'withTemporaryFile'],
  example: { frequency: 880 },
  async executeStep(params, context) {
    const bytes = synthesizeTone(params.frequency, params.durationSeconds, params.beepCount);
    await context.withTemporaryFile(bytes, (location) =>
      playSource({ type: 'file', location }, params, context),
    );
  },
});

const stopAudio = defineAction({
  type: 'stopAudio',
  icon: 'circle-stop',
  params: {},
  effects: ['sounds'],
  canFail: false,
  example: {},
  executeStep: (_params, { sounds }) => sounds.stopSounds('audio'),
});

const getMediaInfo = defineAction({
  type: 'getMediaInfo',
  icon: 'file-search',
  params: { path: definePathParam() },
  effects: ['mediaLibrary', 'fileReader'],
  output: {
    type: 'json',
    defaultName: 'mediaInfo',
    mock: {
      title: 'Morning Song',
      artist: 'The Wrens',
      album: 'Dawn',
      mimeType: 'audio/mpeg',
      durationSeconds: 215,
      width: 0,
      height: 0,
      bitRate: 192_000,
    },
  },
  example: { path: 'song.mp3' },
  async executeStep({ path }, { mediaLibrary, fileReader }) {
    const { durationMs, ...tags } = await fileReader.withLocalPath(path, (localPath) =>
      mediaLibrary.readMediaInfo(localPath),
    );
    return { ...tags, durationSeconds: durationMs / 1000 };
  },
});

export const soundActions = [playAudioFile, playSystemSound, playTone, stopAudio, getMediaInfo];
