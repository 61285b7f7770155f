import type { Connector } from '../../connector-schema';

export const viber: Connector = {
  id: 'viber',
  name: 'Viber',
  icon: 'viber',
  keywords: 'bot',
  docsUrl: 'https://developers.viber.com/docs/api/rest-bot-api/',
  credentialsUrl: 'https://partners.viber.com',
  baseUrl: 'https://chatapi.viber.com/pa',
  fields: { token: { type: 'secret', label: 'botToken' } },
  auth: { type: 'header', headers: { 'X-Viber-Auth-Token': '{token}' } },
  errors: {
    when: [{ path: 'status', notEquals: 0 }],
    unauthorized: [{ path: 'status', equals: 2 }],
    message: ['status_message'],
  },
  test: { request: 'POST /get_account_info', json: {}, isReadOnly: true, account: 'name' },
  operations: {
    sendMessage: {
      request: 'POST /send_message',
      params: { text: 'multiline', userId: 'id', sender: { type: 'text', default: 'Tapwren' } },
      sentence: '{text}',
      json: { receiver: '{userId}', type: 'text', text: '{text}', sender: { name: '{sender}' } },
      output: { messageId: ['message_token', '5741311803571721087'] },
      hasCost: true,
    },
    getAccount: {
      request: 'POST /get_account_info',
      json: {},
      isReadOnly: true,
      output: { name: ['name', 'Home'], subscriberCount: ['subscribers_count', 3] },
    },
    getContact: {
      request: 'POST /get_user_details',
      params: { userId: 'id' },
      json: { id: '{userId}' },
      isReadOnly: true,
      output: { name: ['user.name', 'Ada'], language: ['user.language', 'en'] },
    },
    getState: {
      request: 'POST /get_online',
      params: { userId: 'id' },
      json: { ids: ['{userId}'] },
      isReadOnly: true,
      output: ['users.0.online_status_message', 'online'],
    },
  },
};
