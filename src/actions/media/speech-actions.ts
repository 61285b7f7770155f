import { noop } from 'es-toolkit';
import { UserError } from '../../i18n/user-error';
import { defineAction } from '../define-action';
import { defineChoiceParam, defineNumberParam, defineTextParam } from '../params';
import {
  AUTOMATIC_START_PARAM,
  defineOutputParams,
  defineStreamParam,
  WAITS_FOR_END_PARAM,
} from './media-params';

/** Android's engines accept 4,000 characters at a time. */
const MAX_CHUNK_LENGTH = 3_900;

const LANGUAGE_PARAM = defineChoiceParam({
  options: [
    'system',
    'en-US',
    'en-GB',
    'de-DE',
    'es-ES',
    'fr-FR',
    'it-IT',
    'pl-PL',
    'pt-BR',
    'ru-RU',
    'uk-UA',
    'nl-NL',
    'tr-TR',
    'hi-IN',
    'ja-JP',
    'zh-CN',
  ],
  optionKeyPrefix: 'media.language',
  labelKey: 'media.param.language',
});

const VOICE_PARAMS = {
  text: defineTextParam({ isMultiline: true, labelKey: 'media.param.text' }),
  language: LANGUAGE_PARAM,
  rate: defineNumberParam({
    min: 0.25,
    max: 4,
    defaultValue: 1,
    isAdvanced: true,
    labelKey: 'media.param.rate',
  }),
  pitch: defineNumberParam({
    min: 0.5,
    max: 2,
    defaultValue: 1,
    isAdvanced: true,
    labelKey: 'media.param.pitch',
  }),
};

function getLanguageTag(language: string): string | undefined {
  return language === 'system' ? undefined : language;
}

/** Splits after a sentence where it can, and else after a word. */
function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let rest = text.trim();
  if (rest === '') {
    throw new UserError('media.error.nothingToSay');
  }
  while (rest.length > MAX_CHUNK_LENGTH) {
    const head = rest.slice(0, MAX_CHUNK_LENGTH);
    const length = head.lastIndexOf('. ') + 1 || head.lastIndexOf(' ') + 1 || MAX_CHUNK_LENGTH;
    chunks.push(rest.slice(0, length));
    rest = rest.slice(length);
  }
  return [...chunks, rest];
}

const speakText = defineAction({
  type: 'speakText',
  icon: 'speech',
  params: {
    ...VOICE_PARAMS,
    waitsForEnd: WAITS_FOR_END_PARAM,
    stream: defineStreamParam({ isAdvanced: true, labelKey: 'media.param.playAs' }),
  },
  effects: ['sounds', 'audioOutput'],
  example: { text: 'The battery is full' },
  executeStep(
    { text, language, rate, pitch, stream, waitsForEnd },
    { sounds, audioOutput, signal },
  ) {
    const request = {
      textChunks: splitIntoChunks(text),
      language: getLanguageTag(language),
      rate,
      pitch,
      stream,
    };
    return sounds.playSound(
      {
        kind: 'speech',
        waitsForEnd,
        startSound: (soundSignal, onStart) => audioOutput.speakText(request, soundSignal, onStart),
      },
      signal,
    );
  },
});

const stopSpeech = defineAction({
  type: 'stopSpeech',
  icon: 'megaphone-off',
  params: {},
  effects: ['sounds'],
  canFail: false,
  example: {},
  executeStep: (_params, { sounds }) => sounds.stopSounds('speech'),
});

const saveSpeechToFile = defineAction({
  type: 'saveSpeechToFile',
  icon: 'file-volume',
  params: { ...VOICE_PARAMS, ...defineOutputParams('Recordings/Speech.wav') },
  effects: ['audioOutput', 'fileWriter'],
  output: { type: 'text', defaultName: 'speechPath', mock: 'Recordings/Speech.wav' },
  suggestedNextTypes: ['playAudioFile'],
  example: { text: 'Welcome home' },
  async executeStep(
    { text, language, rate, pitch, path, ifExists },
    { audioOutput, fileWriter, signal },
  ) {
    const textChunks = splitIntoChunks(text);
    if (textChunks.length > 1) {
      throw new UserError('media.error.textTooLong', { limit: MAX_CHUNK_LENGTH });
    }
    await fileWriter.resolveDestination(path, ifExists);
    const outputPath = await fileWriter.createTemporaryPath('wav');
    await audioOutput.speakText(
      { textChunks, language: getLanguageTag(language), rate, pitch, stream: 'media', outputPath },
      signal,
      noop,
    );
    return fileWriter.commitFile(outputPath, path, ifExists);
  },
});

const recognizeSpeech = defineAction({
  type: 'recognizeSpeech',
  icon: 'mic-vocal',
  params: { language: LANGUAGE_PARAM, startsAutomatically: AUTOMATIC_START_PARAM },
  effects: ['runCapture'],
  permissions: ['microphone', 'notifications'],
  output: { type: 'text', defaultName: 'spokenText', mock: 'turn on the lights' },
  suggestedNextTypes: ['evaluateCondition', 'switchValue'],
  example: {},
  executeStep: ({ language, startsAutomatically }, { runCapture }) =>
    runCapture('microphone', startsAutomatically, ({ microphone }, signal) =>
      microphone.recognizeSpeech(getLanguageTag(language) ?? null, signal),
    ),
});

export const speechActions = [speakText, stopSpeech, saveSpeechToFile, recognizeSpeech];
