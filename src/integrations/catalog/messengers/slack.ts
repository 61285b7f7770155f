import type { Connector, Operation } from '../../connector-schema';

const PAGING: Operation['paging'] = { type: 'cursor', next: 'response_metadata.next_cursor' };
const MESSAGE_ID = '1767258000.000200';

export const slack: Connector = {
  id: 'slack',
  name: 'Slack',
  color: '#4A154B',
  docsUrl: 'https://docs.slack.dev/reference/methods',
  credentialsUrl: 'https://api.slack.com/apps',
  baseUrl: 'https://slack.com/api',
  fields: { token: { type: 'secret', label: 'botToken', example: 'xoxb-…' } },
  auth: { type: 'bearer' },
  errors: {
    when: [{ path: 'ok', equals: false }],
    unauthorized: [
      {
        path: 'error',
        oneOf: ['invalid_auth', 'token_revoked', 'token_expired', 'account_inactive'],
      },
    ],
  },
  test: { request: 'POST /auth.test', isReadOnly: true, account: 'team' },
  operations: {
    sendMessage: {
      request: 'POST /chat.postMessage',
      params: {
        text: 'multiline',
        channel: { type: 'id', example: '#general' },
        threadId: { type: 'id', isOptional: true, isAdvanced: true },
      },
      sentence: '{text} to {channel}',
      // Slack reads <!channel> and <address|label> as markup unless they are escaped.
      json: { channel: '{channel}', text: '{text|html}', thread_ts: '{threadId}' },
      output: { messageId: ['ts', MESSAGE_ID], channelId: ['channel', 'C024BE91L'] },
    },
    updateMessage: {
      request: 'POST /chat.update',
      params: { channelId: 'id', messageId: 'id', text: 'multiline' },
      sentence: 'to {text}',
      json: { channel: '{channelId}', ts: '{messageId}', text: '{text|html}' },
    },
    listChannels: {
      request: 'GET /conversations.list',
      query: { exclude_archived: true, limit: 200, cursor: '{$page}' },
      items: 'channels',
      paging: PAGING,
      output: { id: ['id', 'C024BE91L'], name: ['name', 'general'] },
    },
    listMessages: {
      request: 'GET /conversations.history',
      params: { channelId: 'id', since: 'date?' },
      sentence: 'in {channelId}',
      query: { channel: '{channelId}', oldest: '{since|unix}', limit: 100, cursor: '{$page}' },
      items: 'messages',
      paging: PAGING,
      output: { id: ['ts', MESSAGE_ID], userId: ['user', 'U012AB3CD'], text: ['text', 'Deployed'] },
    },
    addReaction: {
      request: 'POST /reactions.add',
      params: { emoji: { type: 'id', example: 'thumbsup' }, channelId: 'id', messageId: 'id' },
      sentence: '{emoji}',
      json: { channel: '{channelId}', timestamp: '{messageId}', name: '{emoji}' },
    },
  },
};
