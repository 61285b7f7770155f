import type { Connector } from '../../connector-schema';

export const line: Connector = {
  id: 'line',
  name: 'LINE',
  icon: 'line',
  docsUrl: 'https://developers.line.biz/en/reference/messaging-api/',
  credentialsUrl: 'https://developers.line.biz/console/',
  baseUrl: 'https://api.line.me/v2/bot',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /info', account: 'displayName' },
  operations: {
    sendMessage: {
      request: 'POST /message/push',
      params: { text: 'multiline', userId: 'id' },
      sentence: '{text}',
      json: { to: '{userId}', messages: [{ type: 'text', text: '{text}' }] },
      output: { messageId: ['sentMessages.0.id', '461230966842064897'] },
    },
    sendMessages: {
      request: 'POST /message/multicast',
      params: { text: 'multiline', to: 'list' },
      sentence: '{text} to {to}',
      json: { to: '{to}', messages: [{ type: 'text', text: '{text}' }] },
    },
    publishMessage: {
      request: 'POST /message/broadcast',
      params: { text: 'multiline' },
      sentence: '{text}',
      json: { messages: [{ type: 'text', text: '{text}' }] },
    },
  },
};
