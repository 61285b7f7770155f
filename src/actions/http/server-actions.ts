import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import { validateHeaders } from '../../network/headers';
import type { HttpHeader } from '../../platform/network';
import { buildResponse } from '../../server/http-responses';
import { defineAction, defineGroup } from '../define-action';
import {
  defineChoiceParam,
  defineKeyValueParam,
  defineNumberParam,
  makeOptional,
  type KeyValuePair,
} from '../params';
import { defineBodyParam } from './http-params';
import { lanActions } from './lan-actions';

/** The transport writes these itself, and another value would corrupt the connection. */
const FRAMING_HEADER_NAMES = ['content-length', 'transfer-encoding', 'connection'];
const BODILESS_STATUSES = [204, 205, 304];

function buildHeaders(pairs: KeyValuePair[]): Record<string, string> {
  const headers = pairs.map(([key, value]): HttpHeader => [
    key.toLowerCase(),
    convertToText(value),
  ]);
  validateHeaders(headers);
  for (const [name, value] of headers) {
    if (FRAMING_HEADER_NAMES.includes(name)) {
      throw new UserError('server.error.reservedHeader', { name });
    }
    if (/[^\t -~]/.test(value)) {
      throw new UserError('server.error.headerValue', { name });
    }
  }
  return Object.fromEntries(headers);
}

const respondToWebhook = defineAction({
  type: 'respondToWebhook',
  icon: 'reply',
  params: {
    statusCode: defineNumberParam({ min: 200, max: 599, isInteger: true, defaultValue: 200 }),
    bodyType: defineChoiceParam({ options: ['text', 'json'] }),
    body: makeOptional(defineBodyParam()),
    headers: defineKeyValueParam({ isAdvanced: true }),
  },
  effects: ['webhookResponder'],
  output: { type: 'bool', defaultName: 'wasAnswered', mock: true },
  risks: ['sendsData'],
  example: { statusCode: 200, body: 'Done' },
  executeStep({ statusCode, bodyType, body, headers }, { webhookResponder, log }) {
    const isJson = bodyType === 'json';
    const text = isJson ? (body?.readJsonText() ?? 'null') : (body?.readText() ?? '');
    const wasAnswered = webhookResponder.sendResponse(
      buildResponse(
        statusCode,
        isJson ? 'application/json' : 'text/plain',
        BODILESS_STATUSES.includes(statusCode) ? '' : text,
        buildHeaders(headers),
      ),
    );
    if (!wasAnswered) {
      log.addMessage(translate('server.log.noRequest'));
    }
    return wasAnswered;
  },
});

const setServerEnabled = defineAction({
  type: 'setServerEnabled',
  icon: 'server',
  params: { state: defineChoiceParam({ options: ['on', 'off', 'toggle'] }) },
  effects: ['serverControl'],
  output: { type: 'text', defaultName: 'serverAddress', mock: 'http://192.168.1.24:8765' },
  example: { state: 'on' },
  async executeStep({ state }, { serverControl, log }) {
    const wasEnabled = serverControl.state.getState().config.isEnabled;
    await serverControl.updateConfig({
      isEnabled: state === 'toggle' ? !wasEnabled : state === 'on',
    });
    const { status } = serverControl.state.getState();
    if ('message' in status) {
      throw new UserError('server.error.notStarted', { reason: status.message });
    }
    if (status.type === 'noNetwork') {
      log.addMessage(translate('server.status.noNetwork'));
    }
    return status.type === 'listening' ? status.url : '';
  },
});

export const serverActions = [
  ...defineGroup('http', 'requests', [respondToWebhook]),
  ...defineGroup('http', 'lan', [...lanActions, setServerEnabled]),
];
