import type { Connector } from '../../connector-schema';

export const gotify: Connector = {
  id: 'gotify',
  name: 'Gotify',
  color: '#2A7AB9',
  docsUrl: 'https://gotify.net/api-docs',
  baseUrl: '{serverUrl}',
  fields: { serverUrl: 'url', appToken: 'secret', clientToken: 'secret?' },
  // Sending and reading take different tokens, so each operation names its own.
  auth: { type: 'none' },
  errors: { message: ['errorDescription'] },
  test: { request: 'GET /version' },
  operations: {
    sendNotification: {
      request: 'POST /message',
      headers: { 'X-Gotify-Key': '{appToken}' },
      params: {
        text: 'multiline',
        title: 'text?',
        priority: { type: 'choice', options: { normal: 5, low: 2, high: 8 } },
      },
      sentence: '{text}',
      json: { message: '{text}', title: '{title}', priority: '{priority}' },
      output: { messageId: ['id', 25] },
    },
    listMessages: {
      request: 'GET /message',
      headers: { 'X-Gotify-Key': '{clientToken}' },
      query: { since: '{$page}' },
      items: 'messages',
      // Behind a reverse proxy, paging.next can have the wrong origin or lack the path prefix.
      paging: { type: 'cursor', next: 'paging.since' },
      output: { id: ['id', 25], title: ['title', 'Backup'], text: ['message', 'Done'] },
    },
    deleteMessage: {
      request: 'DELETE /message/{messageId}',
      headers: { 'X-Gotify-Key': '{clientToken}' },
      params: { messageId: 'id' },
    },
  },
};
