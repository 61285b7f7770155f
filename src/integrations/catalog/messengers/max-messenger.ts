import type { Connector } from '../../connector-schema';
import { defineItemLimit } from '../item-limit';

export const maxMessenger: Connector = {
  id: 'maxMessenger',
  name: 'MAX',
  color: '#471AFF',
  keywords: 'bot',
  docsUrl: 'https://dev.max.ru/docs-api',
  credentialsUrl: 'https://dev.max.ru',
  baseUrl: 'https://{host}',
  fields: {
    token: { type: 'secret', label: 'botToken' },
    // The official client deprecates platform-api.max.ru. The first option is the default.
    host: { type: 'host', options: ['platform-api2.max.ru', 'platform-api.max.ru'] },
  },
  auth: { type: 'header', headers: { Authorization: '{token}' } },
  test: { request: 'GET /me', account: 'username' },
  operations: {
    sendMessage: {
      request: 'POST /messages',
      params: { text: 'multiline', chatId: 'id' },
      sentence: '{text}',
      query: { chat_id: '{chatId}' },
      json: { text: '{text}' },
      output: { messageId: ['message.body.mid', 'mid.01'] },
    },
    listMessages: {
      request: 'GET /messages',
      params: { chatId: 'id', maxItems: defineItemLimit(100) },
      query: { chat_id: '{chatId}', count: '{maxItems}' },
      items: 'messages',
      output: {
        id: ['body.mid', 'mid.01'],
        userId: ['sender.user_id', 1042],
        text: ['body.text', 'Hello'],
      },
    },
    getChat: {
      request: 'GET /chats/{chatId}',
      params: { chatId: 'id' },
      output: { title: ['title', 'Family'], memberCount: ['participants_count', 4] },
    },
    listEvents: {
      request: 'GET /updates',
      query: { timeout: 0 },
      isReadOnly: false,
      items: 'updates',
      output: {
        type: ['update_type', 'message_created'],
        chatId: ['message.recipient.chat_id', 1042],
        text: ['message.body.text', 'Hello'],
      },
    },
  },
};
