import type { Connector } from '../../connector-schema';

export const matrix: Connector = {
  id: 'matrix',
  name: 'Matrix',
  icon: 'matrix',
  keywords: 'element',
  docsUrl: 'https://spec.matrix.org/latest/client-server-api/',
  baseUrl: '{serverUrl}/_matrix/client/v3',
  fields: {
    serverUrl: { type: 'url', default: 'https://matrix.org' },
    token: { type: 'secret', label: 'accessToken' },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /account/whoami', account: 'user_id' },
  operations: {
    sendMessage: {
      request: 'PUT /rooms/{roomId}/send/m.room.message/{$uuid}',
      params: { text: 'multiline', roomId: { type: 'id', example: '!abc:matrix.org' } },
      sentence: '{text}',
      json: { msgtype: 'm.text', body: '{text}' },
      output: { eventId: ['event_id', '$YUwRidLecu'] },
    },
    listMessages: {
      request: 'GET /rooms/{roomId}/messages',
      params: { roomId: 'id' },
      query: { dir: 'b', limit: 100, from: '{$page}' },
      items: 'chunk',
      paging: { type: 'cursor', next: 'end' },
      output: {
        id: ['event_id', '$YUwRidLecu'],
        sender: ['sender', '@ada:matrix.org'],
        text: ['content.body', 'Hello'],
      },
    },
    listRooms: { request: 'GET /joined_rooms', output: ['joined_rooms', ['!abc:matrix.org']] },
    createRoom: {
      request: 'POST /createRoom',
      params: { name: 'text', topic: 'text?' },
      sentence: '{name}',
      json: { name: '{name}', topic: '{topic}', preset: 'private_chat' },
      output: { roomId: ['room_id', '!abc:matrix.org'] },
    },
  },
};
