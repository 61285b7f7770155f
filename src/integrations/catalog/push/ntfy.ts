import type { Connector } from '../../connector-schema';

export const ntfy: Connector = {
  id: 'ntfy',
  name: 'ntfy',
  icon: 'ntfy',
  docsUrl: 'https://docs.ntfy.sh/publish/',
  credentialsUrl: 'https://ntfy.sh/account',
  baseUrl: '{serverUrl}',
  fields: {
    serverUrl: { type: 'url', default: 'https://ntfy.sh' },
    token: { type: 'secret', label: 'accessToken', isOptional: true },
  },
  auth: { type: 'bearer' },
  // Without a token, the role is anonymous and username is an asterisk.
  test: { request: 'GET /v1/account', account: 'role=user.username' },
  operations: {
    sendNotification: {
      request: 'POST /',
      params: {
        text: 'multiline',
        topic: 'id',
        title: 'text?',
        priority: { type: 'choice', options: { normal: 3, lowest: 1, low: 2, high: 4, urgent: 5 } },
        url: { type: 'id', isOptional: true, isAdvanced: true },
      },
      sentence: '{text}',
      json: {
        topic: '{topic}',
        message: '{text}',
        title: '{title}',
        priority: '{priority}',
        click: '{url}',
      },
      output: { messageId: ['id', 'sPs71M8A2T'] },
    },
    sendFile: {
      request: 'PUT /{topic}',
      params: { file: 'file', topic: 'id', title: 'text?' },
      sentence: '{file}',
      query: { filename: '{file|name}', title: '{title}' },
      file: '{file}',
      output: { messageId: ['id', 'sPs71M8A2T'] },
    },
    listMessages: {
      request: 'GET /{topic}/json',
      params: { topic: 'id', since: 'date?' },
      query: { poll: 1, since: '{since|unix}' },
      response: 'jsonLines',
      items: '',
      // The poll also returns events without a text, such as message_delete.
      output: {
        id: ['id', 'sPs71M8A2T'],
        type: ['event', 'message'],
        title: ['title', 'Backup'],
        text: ['message', 'Done'],
      },
    },
    deleteMessage: {
      request: 'DELETE /{topic}/{messageId}',
      params: { topic: 'id', messageId: 'id' },
    },
  },
};
