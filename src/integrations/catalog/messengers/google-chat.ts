import type { Connector } from '../../connector-schema';

export const googleChat: Connector = {
  id: 'googleChat',
  name: 'Google Chat',
  icon: 'googlechat',
  docsUrl: 'https://developers.google.com/workspace/chat/quickstart/webhooks',
  baseUrl: 'https://chat.googleapis.com/v1',
  fields: { spaceId: 'text', apiKey: 'secret', token: 'secret' },
  auth: { type: 'query', query: { key: '{apiKey}', token: '{token}' } },
  operations: {
    sendMessage: {
      request: 'POST /spaces/{spaceId}/messages',
      params: { text: 'multiline', threadId: { type: 'id', isOptional: true, isAdvanced: true } },
      sentence: '{text}',
      query: { messageReplyOption: 'REPLY_MESSAGE_FALLBACK_TO_NEW_THREAD' },
      json: { text: '{text}', thread: { threadKey: '{threadId}' } },
      output: { messageId: ['name', 'spaces/AAAA/messages/BBBB'] },
    },
  },
};
