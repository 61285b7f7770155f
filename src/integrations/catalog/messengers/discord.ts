import type { Connector } from '../../connector-schema';

export const discord: Connector = {
  id: 'discord',
  name: 'Discord',
  icon: 'discord',
  keywords: 'bot',
  docsUrl: 'https://discord.com/developers/docs/reference',
  credentialsUrl: 'https://discord.com/developers/applications',
  baseUrl: 'https://discord.com/api/v10',
  fields: { token: { type: 'secret', label: 'botToken' } },
  auth: { type: 'header', headers: { Authorization: 'Bot {token}' } },
  headers: { 'User-Agent': 'DiscordBot (tapwren, 1)' },
  test: { request: 'GET /users/@me', account: 'username' },
  operations: {
    sendMessage: {
      request: 'POST /channels/{channelId}/messages',
      params: { text: 'multiline', channelId: 'id' },
      sentence: '{text}',
      // Forwarded text that contains @everyone must not notify the whole server.
      json: { content: '{text}', allowed_mentions: { parse: ['users'] } },
      output: { messageId: ['id', '1323456789012345678'] },
    },
    listMessages: {
      request: 'GET /channels/{channelId}/messages',
      params: { channelId: 'id' },
      sentence: 'in {channelId}',
      query: { limit: 100, before: '{$page}' },
      items: '',
      paging: { type: 'cursor', next: '-1.id' },
      output: {
        id: ['id', '1323456789012345678'],
        sender: ['author.username', 'ada'],
        text: ['content', 'Hello'],
        sentAt: ['timestamp', '2027-01-11T09:00:00Z'],
      },
    },
    openChat: {
      request: 'POST /users/@me/channels',
      params: { userId: 'id' },
      json: { recipient_id: '{userId}' },
      output: { channelId: ['id', '1323456789012345678'] },
    },
    listServers: {
      request: 'GET /users/@me/guilds',
      query: { limit: 200, after: '{$page}' },
      items: '',
      paging: { type: 'cursor', next: '-1.id' },
      output: { id: ['id', '1323456789012345678'], name: ['name', 'Home'] },
    },
    listChannels: {
      request: 'GET /guilds/{serverId}/channels',
      params: { serverId: 'id' },
      items: '',
      output: { id: ['id', '1323456789012345678'], name: ['name', 'general'] },
    },
  },
};
