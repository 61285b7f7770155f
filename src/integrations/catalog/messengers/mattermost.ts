import type { Connector } from '../../connector-schema';

export const mattermost: Connector = {
  id: 'mattermost',
  name: 'Mattermost',
  icon: 'mattermost',
  docsUrl: 'https://api.mattermost.com',
  credentialsUrl: 'https://developers.mattermost.com/integrate/reference/personal-access-token/',
  baseUrl: '{serverUrl}/api/v4',
  fields: { serverUrl: 'url', token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /users/me', account: 'username' },
  operations: {
    sendMessage: {
      request: 'POST /posts',
      params: {
        text: 'multiline',
        channelId: 'id',
        threadId: { type: 'id', isOptional: true, isAdvanced: true },
      },
      sentence: '{text}',
      json: { channel_id: '{channelId}', message: '{text}', root_id: '{threadId}' },
      output: { messageId: ['id', 'g6gdpbbm3f'] },
    },
    deleteMessage: { request: 'DELETE /posts/{messageId}', params: { messageId: 'id' } },
    listChannels: {
      request: 'GET /users/me/teams/{teamId}/channels',
      params: { teamId: 'id' },
      items: '',
      output: { id: ['id', 'g6gdpbbm3f'], name: ['display_name', 'Town Square'] },
    },
    listTeams: {
      request: 'GET /users/me/teams',
      items: '',
      output: { id: ['id', 'g6gdpbbm3f'], name: ['display_name', 'Home'] },
    },
    addReaction: {
      before: [{ request: 'GET /users/me', save: { ownUserId: ['id', 'g6gdpbbm3f'] } }],
      request: 'POST /reactions',
      params: { emoji: { type: 'id', example: 'thumbsup' }, messageId: 'id' },
      sentence: '{emoji}',
      json: { user_id: '{ownUserId}', post_id: '{messageId}', emoji_name: '{emoji}' },
    },
  },
};
