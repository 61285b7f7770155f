import { hex } from '@scure/base';
import { strFromU8, strToU8 } from 'fflate';
import type { StepContext } from '../../engine/step-context';
import { translate } from '../../i18n/i18n';
import { convertToText, createValueError } from '../../macro/values/conversion';
import { validateHeaders } from '../../network/headers';
import { nameHostOnFailure, NetworkError } from '../../network/network-error';
import { parseUrl } from '../../network/url';
import type { SocketMessage } from '../../platform/network';
import { defineAction, defineGroup, type ResolvedParams } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineKeyValueParam,
  defineNumberParam,
  defineParam,
  defineTextParam,
  defineTimeoutParam,
  type KindOptions,
  type TextSettings,
} from '../params';
import { convertToHeaders } from './connection';
import { defineBodyParam, defineUrlParam } from './http-params';

const LINE_ENDINGS = { none: '', lf: '\n', crlf: '\r\n' };

function defineCheckedTextParam(
  options: KindOptions<TextSettings>,
  pattern: RegExp,
  errorKey: Parameters<typeof createValueError>[0],
): ReturnType<typeof defineTextParam> {
  return defineParam(
    'text',
    { isIdentifier: true, ...options },
    {
      parseValue(value) {
        const text = convertToText(value).trim();
        if (!pattern.test(text)) {
          throw createValueError(errorKey, value);
        }
        return text;
      },
    },
  );
}

const defineHostParam = (options: KindOptions = {}): ReturnType<typeof defineTextParam> =>
  defineCheckedTextParam(
    { labelKey: 'network.param.host', placeholder: '192.168.1.20', ...options },
    /^(\w[\w.-]*|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i,
    'network.error.invalidHost',
  );
const definePortParam = (options: KindOptions = {}): ReturnType<typeof defineNumberParam> =>
  defineNumberParam({
    min: 1,
    max: 65_535,
    isInteger: true,
    labelKey: 'network.param.port',
    ...options,
  });

const MESSAGE_PARAMS = {
  host: defineHostParam(),
  port: definePortParam(),
  message: defineTextParam({ isMultiline: true, labelKey: 'network.param.message' }),
  expectsReply: defineBooleanParam({ labelKey: 'network.param.expectsReply' }),
  encoding: defineChoiceParam({
    options: ['text', 'hex'],
    optionKeyPrefix: 'network.encoding',
    labelKey: 'network.param.encoding',
    isAdvanced: true,
  }),
  lineEnding: defineChoiceParam({
    options: ['none', 'lf', 'crlf'],
    optionKeyPrefix: 'network.lineEnding',
    labelKey: 'network.param.lineEnding',
    isAdvanced: true,
    isVisible: ({ encoding }) => encoding === 'text',
  }),
  timeoutSeconds: defineTimeoutParam({ labelKey: 'network.param.timeout', isAdvanced: true }),
};

async function exchangeMessage(
  params: ResolvedParams<typeof MESSAGE_PARAMS>,
  exchange: (message: SocketMessage) => Promise<string>,
): Promise<string> {
  const { host, port, message, expectsReply, encoding, lineEnding, timeoutSeconds } = params;
  const payloadHex =
    encoding === 'hex'
      ? message.replace(/[\s:]/g, '')
      : hex.encode(strToU8(message + LINE_ENDINGS[lineEnding]));
  if (payloadHex.length % 2 === 1 || /[^\da-f]/i.test(payloadHex)) {
    throw createValueError('network.error.invalidHex', message);
  }
  const replyHex = await nameHostOnFailure(
    `${host}:${port}`,
    exchange({ host, port, payloadHex, expectsReply, timeoutMs: timeoutSeconds * 1000 }),
  );
  return encoding === 'hex' ? replyHex : strFromU8(hex.decode(replyHex));
}

/** Runs a reachability probe, for which a network failure is an answer, and logs its time. */
async function probeHost(
  host: string,
  probe: Promise<boolean>,
  { clock, log }: StepContext,
): Promise<boolean> {
  const startMs = clock.getElapsedMs();
  try {
    const isReachable = await nameHostOnFailure(host, probe);
    if (isReachable) {
      log.addMessage(
        translate('network.log.answered', {
          durationMs: Math.round(clock.getElapsedMs() - startMs),
        }),
      );
    }
    return isReachable;
  } catch (error) {
    if (!(error instanceof NetworkError)) {
      throw error;
    }
    log.addMessage(error.message);
    return false;
  }
}

const pingHost = defineAction({
  type: 'pingHost',
  icon: 'radar',
  isCondition: true,
  params: {
    host: defineHostParam(),
    timeoutSeconds: defineTimeoutParam({ defaultValue: 3, maxSeconds: 60 }),
  },
  output: { type: 'bool', defaultName: 'isReachable' },
  effects: ['sockets'],
  example: { host: 'example.com' },
  executeStep: ({ host, timeoutSeconds }, context) =>
    probeHost(host, context.sockets.isHostReachable(host, timeoutSeconds * 1000), context),
});

const resolveHostname = defineAction({
  type: 'resolveHostname',
  icon: 'book-user',
  params: { host: defineHostParam() },
  output: { type: 'list', defaultName: 'addresses', mock: ['192.0.2.1'] },
  effects: ['sockets'],
  example: { host: 'example.com' },
  executeStep: ({ host }, { sockets }) => nameHostOnFailure(host, sockets.resolveHostname(host)),
});

const checkTcpPort = defineAction({
  type: 'checkTcpPort',
  icon: 'ethernet-port',
  isCondition: true,
  params: {
    host: defineHostParam(),
    port: definePortParam(),
    timeoutSeconds: defineTimeoutParam({ defaultValue: 3, maxSeconds: 60 }),
  },
  output: { type: 'bool', defaultName: 'isOpen' },
  effects: ['sockets'],
  example: { host: 'example.com', port: 443 },
  executeStep({ host, port, timeoutSeconds }, context) {
    const connection = context.sockets.exchangeTcp(
      { host, port, payloadHex: '', expectsReply: false, timeoutMs: timeoutSeconds * 1000 },
      context.signal,
    );
    return probeHost(
      `${host}:${port}`,
      connection.then(() => true),
      context,
    );
  },
});

const sendTcpMessage = defineAction({
  type: 'sendTcpMessage',
  icon: 'cable',
  params: MESSAGE_PARAMS,
  output: { type: 'text', defaultName: 'reply' },
  effects: ['sockets'],
  risks: ['sendsData'],
  example: { host: 'example.com', port: 4998, message: 'POWER ON' },
  executeStep: (params, { sockets, signal }) =>
    exchangeMessage(params, (message) => sockets.exchangeTcp(message, signal)),
});

const sendUdpMessage = defineAction({
  type: 'sendUdpMessage',
  icon: 'radio-tower',
  params: MESSAGE_PARAMS,
  output: { type: 'text', defaultName: 'reply' },
  effects: ['sockets'],
  risks: ['sendsData'],
  example: { host: 'example.com', port: 4210, message: 'ON' },
  executeStep: (params, { sockets, signal }) =>
    exchangeMessage(params, (message) => sockets.exchangeUdp(message, signal)),
});

const sendWebSocketMessage = defineAction({
  type: 'sendWebSocketMessage',
  icon: 'arrow-right-left',
  params: {
    url: defineUrlParam({ schemes: ['wss', 'ws'], placeholder: 'wss://' }),
    bodyType: defineChoiceParam({ options: ['json', 'text'] }),
    message: defineBodyParam({ labelKey: 'network.param.message' }),
    expectsReply: defineBooleanParam({
      defaultValue: true,
      labelKey: 'network.param.expectsReply',
    }),
    headers: defineKeyValueParam({ labelKey: 'network.param.headers', isAdvanced: true }),
    timeoutSeconds: defineTimeoutParam({ labelKey: 'network.param.timeout', isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'reply' },
  effects: ['sockets'],
  risks: ['sendsData'],
  example: { url: 'wss://example.com/socket', message: '{"type": "ping"}' },
  executeStep({ url, bodyType, message, expectsReply, timeoutSeconds, ...params }, context) {
    const headers = convertToHeaders(params.headers, context);
    const text = bodyType === 'json' ? message.readJsonText() : message.readText();
    validateHeaders(headers);
    const reply = context.sockets.exchangeWebSocket(
      { url, headers, text, expectsReply, timeoutMs: timeoutSeconds * 1000 },
      context.signal,
    );
    return nameHostOnFailure(parseUrl(url, ['wss', 'ws']).host, reply);
  },
});

const sendWakeOnLan = defineAction({
  type: 'sendWakeOnLan',
  icon: 'power',
  params: {
    macAddress: defineCheckedTextParam(
      { placeholder: 'A4:BB:6D:12:34:56' },
      /^([\da-f]{2}[:.-]?){6}$/i,
      'network.error.invalidMacAddress',
    ),
    host: defineHostParam({ defaultValue: '255.255.255.255', isAdvanced: true }),
    port: definePortParam({ defaultValue: 9, isAdvanced: true }),
  },
  effects: ['sockets'],
  example: { macAddress: '00:00:5E:00:53:01' },
  async executeStep({ macAddress, host, port }, { sockets, signal }) {
    const payloadHex = 'ff'.repeat(6) + macAddress.replace(/[:.-]/g, '').repeat(16);
    await nameHostOnFailure(
      host,
      sockets.exchangeUdp({ host, port, payloadHex, expectsReply: false, timeoutMs: 5000 }, signal),
    );
  },
});

export const socketActions = defineGroup('http', 'network', [
  pingHost,
  resolveHostname,
  checkTcpPort,
  sendTcpMessage,
  sendUdpMessage,
  sendWebSocketMessage,
  sendWakeOnLan,
]);
