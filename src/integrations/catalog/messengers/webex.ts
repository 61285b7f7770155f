import type { Connector } from '../../connector-schema';

export const webex: Connector = {
  id: 'webex',
  name: 'Webex',
  icon: 'webex',
  keywords: 'cisco bot',
  docsUrl: 'https://developer.webex.com/docs/api/v1/messages',
  credentialsUrl: 'https://developer.webex.com/my-apps',
  baseUrl: 'https://webexapis.com/v1',
  fields: { token: { type: 'secret', label: 'botToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /people/me', account: 'displayName' },
  operations: {
    sendMessage: {
      request: 'POST /messages',
      params: { text: 'multiline', roomId: 'id' },
      sentence: '{text}',
      json: { roomId: '{roomId}', text: '{text}' },
      output: { messageId: ['id', 'Y2lzY29z'] },
    },
    // In a group room, a bot may read only the messages that mention it.
    listMessages: {
      request: 'GET /messages',
      params: { roomId: 'id', isGroup: 'boolean' },
      query: { roomId: '{roomId}', mentionedPeople: { $if: 'isGroup', then: 'me' } },
      items: 'items',
      paging: { type: 'linkHeader' },
      output: {
        id: ['id', 'Y2lzY29z'],
        sender: ['personEmail', 'ada@example.com'],
        text: ['text', 'Hello'],
      },
    },
    listRooms: {
      request: 'GET /rooms',
      items: 'items',
      paging: { type: 'linkHeader' },
      output: { id: ['id', 'Y2lzY29z'], title: ['title', 'Planning'] },
    },
  },
};
