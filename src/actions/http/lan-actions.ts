import type { ParamDefinition } from '../../engine/param-definition';
import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import { createTable } from '../../macro/values/table';
import { isValueObject } from '../../macro/values/value';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDurationParam,
  defineParam,
  defineTextParam,
  defineValueParam,
  formatSeconds,
  makeOptional,
} from '../params';
import { describeTemplate } from '../params/define-param';
import { definePathListParam } from '../params/path-params';

const MAX_TOPIC_LENGTH = 200;

/** Stored as `{ id, name }` by the control. A name, or a row of "List nearby devices", is accepted too. */
function defineDeviceParam(): ParamDefinition<string> {
  return defineParam(
    'lanDevice',
    { labelKey: 'lan.param.device' as const },
    {
      parseValue: (value) => convertToText(isValueObject(value) ? (value.id ?? '') : value),
      describeValue: (stored) =>
        describeTemplate(isValueObject(stored) ? (stored.name ?? '') : stored),
    },
  );
}

const listLanDevices = defineAction({
  type: 'listLanDevices',
  icon: 'radar',
  params: {
    isPairedOnly: defineBooleanParam({ defaultValue: true }),
    searchSeconds: defineDurationParam({
      defaultValue: 3,
      minSeconds: 1,
      maxSeconds: 30,
      isAdvanced: true,
    }),
  },
  effects: ['lan'],
  output: {
    type: 'table',
    defaultName: 'devices',
    mock: [
      { name: 'Kitchen tablet', address: '192.168.1.31', isPaired: true, id: '5d41402abc4b2a76' },
    ],
  },
  suggestedNextTypes: ['sendLanData', 'sendLanFile'],
  example: {},
  async executeStep({ isPairedOnly, searchSeconds }, { lan }) {
    const rows = (await lan.listDevices(searchSeconds * 1000))
      .filter(({ address, isPaired }) => address !== null && (isPaired || !isPairedOnly))
      .map(({ name, address, isPaired, id }) => ({ name, address, isPaired, id }));
    return createTable(['name', 'address', 'isPaired', 'id'], rows);
  },
});

const sendLanData = defineAction({
  type: 'sendLanData',
  icon: 'send',
  params: {
    device: defineDeviceParam(),
    value: defineValueParam(),
    topic: makeOptional(defineTextParam()),
  },
  effects: ['lan'],
  risks: ['sendsData'],
  suggestedNextTypes: ['waitForLanData'],
  example: { device: 'Kitchen tablet', value: 'Dinner is ready' },
  async executeStep({ device, value, topic = '' }, { lan }) {
    if (topic.length > MAX_TOPIC_LENGTH) {
      throw new UserError('lan.error.topicTooLong', { limit: MAX_TOPIC_LENGTH });
    }
    await lan.sendData(device, topic, value);
  },
});

const sendLanFile = defineAction({
  type: 'sendLanFile',
  icon: 'file-up',
  params: { device: defineDeviceParam(), paths: definePathListParam() },
  effects: ['lan', 'fileReader'],
  risks: ['sendsData'],
  example: { device: 'Kitchen tablet', paths: ['report.pdf'] },
  async executeStep({ device, paths }, { lan, fileReader }) {
    // A missing file fails the step before any other is sent.
    await Promise.all(paths.map((path) => fileReader.getFileInfo(path)));
    for (const path of paths) {
      await lan.sendFile(device, fileReader, path);
    }
  },
});

const waitForLanData = defineAction({
  type: 'waitForLanData',
  icon: 'inbox',
  params: {
    kind: defineChoiceParam({ options: ['data', 'file'] }),
    device: makeOptional(defineDeviceParam()),
    topic: makeOptional(defineTextParam({ isVisible: ({ kind }) => kind !== 'file' })),
    timeoutSeconds: makeOptional(defineDurationParam({ labelKey: 'param.timeout', minSeconds: 1 })),
  },
  effects: ['lan'],
  output: {
    type: 'json',
    defaultName: 'received',
    mock: {
      data: 'Dinner is ready',
      topic: '',
      path: 'Received/report.pdf',
      device: 'Kitchen tablet',
    },
  },
  example: { timeoutSeconds: 60 },
  getSentenceVariant: ({ kind }) => (kind === 'file' ? 'file' : undefined),
  async executeStep({ kind, device, topic, timeoutSeconds }, { lan }) {
    const query = {
      kind,
      deviceReference: device || undefined,
      topic: (kind === 'data' && topic) || undefined,
    };
    const message = await lan.waitForMessage(query, timeoutSeconds && timeoutSeconds * 1000);
    if (!message) {
      throw new UserError('lan.error.waitTimedOut', {
        duration: formatSeconds(timeoutSeconds ?? 0),
      });
    }
    return {
      data: message.data,
      topic: message.topic,
      path: message.path,
      device: message.device.name,
    };
  },
});

export const lanActions = [listLanDevices, sendLanData, sendLanFile, waitForLanData];
