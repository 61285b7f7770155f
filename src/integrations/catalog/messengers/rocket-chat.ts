import type { Connector } from '../../connector-schema';

export const rocketChat: Connector = {
  id: 'rocketChat',
  name: 'Rocket.Chat',
  icon: 'rocketdotchat',
  docsUrl: 'https://developer.rocket.chat/apidocs',
  credentialsUrl: 'https://docs.rocket.chat/docs/manage-personal-access-tokens',
  baseUrl: '{serverUrl}/api/v1',
  fields: { serverUrl: 'url', userId: 'text', token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'header', headers: { 'X-Auth-Token': '{token}', 'X-User-Id': '{userId}' } },
  errors: { when: [{ path: 'success', equals: false }] },
  test: { request: 'GET /me', account: 'username' },
  operations: {
    sendMessage: {
      request: 'POST /chat.postMessage',
      params: { text: 'multiline', channel: { type: 'id', example: '#general' } },
      sentence: '{text} to {channel}',
      json: { channel: '{channel}', text: '{text}' },
      output: { messageId: ['message._id', 'jC9chsFddT'] },
    },
    listRooms: {
      request: 'GET /subscriptions.get',
      items: 'update',
      output: { id: ['rid', 'GENERAL'], name: ['name', 'general'], unreadCount: ['unread', 2] },
    },
    clearUnread: {
      request: 'POST /subscriptions.read',
      params: { roomId: 'id' },
      json: { rid: '{roomId}' },
    },
    listMessages: {
      request: 'GET /dm.messages',
      params: { username: 'id' },
      sentence: 'from {username}',
      query: { username: '{username}', count: 50, offset: '{$page}' },
      items: 'messages',
      paging: { type: 'offset', pageSize: 50 },
      output: { id: ['_id', 'jC9chsFddT'], sender: ['u.username', 'ada'], text: ['msg', 'Hello'] },
    },
  },
};
