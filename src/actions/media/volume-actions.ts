import { clamp } from 'es-toolkit';
import { pollUntil } from '../../device/device-waits';
import { verifyChange } from '../../device/setting-changes';
import type { StepContext } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import type { AudioStream, OutputDevice, StreamVolume, VolumeControl } from '../../platform/media';
import { defineAction } from '../define-action';
import { defineBooleanParam, defineChoiceParam, defineNumberParam } from '../params';
import { defineStreamParam } from './media-params';

const READ_BACK_TIMEOUT_MS = 2_000;
/** Android routes media to the first of these that is connected. */
const OUTPUT_PRIORITY: OutputDevice['type'][] = ['bluetooth', 'wired', 'usb', 'hdmi', 'speaker'];
const SLIDER_PARAM = defineBooleanParam({ isAdvanced: true, labelKey: 'media.param.showsSlider' });
const MUTE_PARAM = defineChoiceParam({
  options: ['mute', 'unmute', 'toggle'],
  optionKeyPrefix: 'media.mute',
  labelKey: 'media.param.mute',
});

function getPercent({ index, maxIndex }: StreamVolume): number {
  return Math.round((index / maxIndex) * 100);
}

async function changeVolume(
  { volumeControl, clock }: StepContext & { volumeControl: VolumeControl },
  { stream, showsSlider }: { stream: AudioStream; showsSlider: boolean },
  selectIndex: (volume: StreamVolume) => number,
): Promise<number> {
  const volume = await volumeControl.getVolume(stream);
  const index = clamp(selectIndex(volume), volume.minIndex, volume.maxIndex);
  await volumeControl.setVolumeIndex(stream, index, showsSlider);
  if (
    !(await pollUntil(
      clock,
      READ_BACK_TIMEOUT_MS,
      async () => (await volumeControl.getVolume(stream)).index === index,
    ))
  ) {
    throw new UserError('media.error.volumeIgnored');
  }
  return getPercent({ ...volume, index });
}

const getVolume = defineAction({
  type: 'getVolume',
  icon: 'volume-1',
  params: { stream: defineStreamParam() },
  effects: ['volumeControl'],
  output: { type: 'number', defaultName: 'volume', mock: 60 },
  suggestedNextTypes: ['setVolume'],
  example: { stream: 'media' },
  executeStep: async ({ stream }, { volumeControl }) =>
    getPercent(await volumeControl.getVolume(stream)),
});

const setVolume = defineAction({
  type: 'setVolume',
  icon: 'volume-2',
  params: {
    stream: defineStreamParam(),
    percent: defineNumberParam({ min: 0, max: 100, defaultValue: 50 }),
    showsSlider: SLIDER_PARAM,
  },
  effects: ['volumeControl'],
  example: { stream: 'media', percent: 40 },
  async executeStep(params, context) {
    // A small percentage must not round down to silence.
    await changeVolume(context, params, ({ maxIndex }) =>
      Math.max(Math.sign(params.percent), Math.round((params.percent / 100) * maxIndex)),
    );
  },
});

const adjustVolume = defineAction({
  type: 'adjustVolume',
  icon: 'sliders-horizontal',
  params: {
    stream: defineStreamParam(),
    direction: defineChoiceParam({ options: ['up', 'down'] }),
    stepCount: defineNumberParam({ min: 1, max: 150, isInteger: true, defaultValue: 1 }),
    showsSlider: SLIDER_PARAM,
  },
  effects: ['volumeControl'],
  output: { type: 'number', defaultName: 'volume', mock: 67 },
  example: { direction: 'up' },
  getSentenceVariant: ({ direction }) => (direction === 'down' ? 'down' : undefined),
  executeStep: (params, context) =>
    changeVolume(
      context,
      params,
      ({ index }) => index + (params.direction === 'up' ? params.stepCount : -params.stepCount),
    ),
});

const setStreamMuted = defineAction({
  type: 'setStreamMuted',
  icon: 'volume-x',
  params: {
    state: MUTE_PARAM,
    // Android does not let an app mute alarms or calls.
    stream: defineChoiceParam({
      options: ['media', 'ring', 'notification'],
      optionKeyPrefix: 'media.stream',
      labelKey: 'media.param.stream',
    }),
  },
  effects: ['volumeControl'],
  permissions: ({ stream }) => (stream === 'media' ? [] : ['doNotDisturb']),
  example: { state: 'mute' },
  async executeStep({ stream, state }, { volumeControl, clock }) {
    const readMuted = async (): Promise<boolean> => (await volumeControl.getVolume(stream)).isMuted;
    const isMuted = state === 'toggle' ? !(await readMuted()) : state === 'mute';
    await volumeControl.setStreamMuted(stream, isMuted);
    await verifyChange(clock, readMuted, isMuted);
  },
});

const setMicrophoneMuted = defineAction({
  type: 'setMicrophoneMuted',
  icon: 'mic-off',
  params: { state: MUTE_PARAM },
  effects: ['volumeControl'],
  example: { state: 'mute' },
  async executeStep({ state }, { volumeControl, clock }) {
    const isMuted =
      state === 'toggle' ? !(await volumeControl.isMicrophoneMuted()) : state === 'mute';
    await volumeControl.setMicrophoneMuted(isMuted);
    await verifyChange(clock, () => volumeControl.isMicrophoneMuted(), isMuted);
  },
});

const getAudioOutput = defineAction({
  type: 'getAudioOutput',
  icon: 'headphones',
  params: {},
  effects: ['volumeControl'],
  output: { type: 'json', defaultName: 'audioOutput', mock: { type: 'bluetooth', name: 'Car' } },
  suggestedNextTypes: ['evaluateCondition'],
  example: {},
  async executeStep(_params, { volumeControl }) {
    const outputs = await volumeControl.listOutputs();
    const [output] = OUTPUT_PRIORITY.flatMap((type) =>
      outputs.filter((candidate) => candidate.type === type),
    );
    return output ?? { type: 'other', name: '' };
  },
});

export const volumeActions = [
  getVolume,
  setVolume,
  adjustVolume,
  setStreamMuted,
  setMicrophoneMuted,
  getAudioOutput,
];
