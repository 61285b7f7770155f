import type { Connector, Paging } from '../../connector-schema';
import { MICROSOFT_CREDENTIALS_URL, defineMicrosoftAuth } from '../oauth-providers';

const PAGING: Paging = { type: 'url', next: '["@odata.nextLink"]' };

export const microsoftTeams: Connector = {
  id: 'microsoftTeams',
  name: 'Microsoft Teams',
  color: '#5059C9',
  docsUrl: 'https://learn.microsoft.com/graph/api/resources/teams-api-overview',
  credentialsUrl: MICROSOFT_CREDENTIALS_URL,
  baseUrl: 'https://graph.microsoft.com/v1.0',
  auth: defineMicrosoftAuth(
    'Chat.ReadWrite ChannelMessage.Send Team.ReadBasic.All Channel.ReadBasic.All',
  ),
  test: { request: 'GET /me/joinedTeams' },
  operations: {
    createPost: {
      request: 'POST /teams/{teamId}/channels/{channelId}/messages',
      params: { text: 'multiline', teamId: 'id', channelId: 'id' },
      sentence: '{text}',
      json: { body: { contentType: 'text', content: '{text}' } },
      output: { messageId: ['id', '1616990032035'] },
    },
    sendMessage: {
      request: 'POST /chats/{chatId}/messages',
      params: { text: 'multiline', chatId: 'id' },
      sentence: '{text}',
      json: { body: { contentType: 'text', content: '{text}' } },
      output: { messageId: ['id', '1616990032035'] },
    },
    listChats: {
      request: 'GET /me/chats',
      items: 'value',
      paging: PAGING,
      output: { id: ['id', '19:abc@thread.v2'], topic: ['topic', 'Planning'] },
    },
    listTeams: {
      request: 'GET /me/joinedTeams',
      items: 'value',
      paging: PAGING,
      output: { id: ['id', '172b0cce'], name: ['displayName', 'Sales'] },
    },
    listChannels: {
      request: 'GET /teams/{teamId}/channels',
      params: { teamId: 'id' },
      items: 'value',
      paging: PAGING,
      output: { id: ['id', '19:abc@thread.tacv2'], name: ['displayName', 'General'] },
    },
  },
};
