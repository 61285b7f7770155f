import type { Connector } from '../../connector-schema';

export const nextcloudTalk: Connector = {
  id: 'nextcloudTalk',
  name: 'Nextcloud Talk',
  icon: 'nextcloud',
  docsUrl: 'https://nextcloud-talk.readthedocs.io/en/latest/',
  credentialsUrl: 'https://docs.nextcloud.com/server/latest/user_manual/en/session_management.html',
  baseUrl: '{serverUrl}/ocs/v2.php/apps/spreed/api',
  fields: { serverUrl: 'url', username: 'text', appPassword: 'secret' },
  auth: { type: 'basic', username: '{username}', password: '{appPassword}' },
  headers: { 'OCS-APIRequest': 'true', Accept: 'application/json' },
  errors: { message: ['ocs.meta.message'] },
  test: { request: 'GET /v4/room' },
  operations: {
    sendMessage: {
      request: 'POST /v1/chat/{roomId}',
      params: { text: 'multiline', roomId: 'id' },
      sentence: '{text}',
      json: { message: '{text}' },
      output: { messageId: ['ocs.data.id', 412] },
    },
    listMessages: {
      request: 'GET /v1/chat/{roomId}',
      params: { roomId: 'id' },
      query: {
        lookIntoFuture: 0,
        setReadMarker: 0,
        markNotificationsAsRead: 0,
        lastKnownMessageId: '{$page}',
      },
      // Status 304 means that there are no older messages.
      errors: { successStatusCodes: [304] },
      items: 'ocs.data',
      paging: { type: 'cursor', next: '$headers.x-chat-last-given' },
      output: { id: ['id', 412], sender: ['actorDisplayName', 'Ada'], text: ['message', 'Hello'] },
    },
    listRooms: {
      request: 'GET /v4/room',
      items: 'ocs.data',
      output: {
        id: ['token', 'x8k2mq4p'],
        name: ['displayName', 'Family'],
        unreadCount: ['unreadMessages', 2],
      },
    },
    createRoom: {
      request: 'POST /v4/room',
      params: { name: 'text' },
      sentence: '{name}',
      json: { roomType: 2, roomName: '{name}' },
      output: { roomId: ['ocs.data.token', 'x8k2mq4p'] },
    },
  },
};
