import type { Connector } from '../../connector-schema';

export const zulip: Connector = {
  id: 'zulip',
  name: 'Zulip',
  icon: 'zulip',
  docsUrl: 'https://zulip.com/api/rest',
  credentialsUrl: 'https://zulip.com/api/api-keys',
  baseUrl: '{serverUrl}/api/v1',
  fields: { serverUrl: 'url', email: 'text', apiKey: 'secret' },
  auth: { type: 'basic', username: '{email}', password: '{apiKey}' },
  errors: { message: ['msg'] },
  test: { request: 'GET /users/me', account: 'full_name' },
  operations: {
    sendMessage: {
      request: 'POST /messages',
      params: { text: 'multiline', channel: 'text', topic: 'text' },
      sentence: '{text} to {channel}',
      form: { type: 'stream', to: '{channel}', topic: '{topic}', content: '{text}' },
      output: { messageId: ['id', 412] },
    },
    updateMessage: {
      request: 'PATCH /messages/{messageId}',
      params: { messageId: 'id', text: 'multiline' },
      sentence: 'to {text}',
      form: { content: '{text}' },
    },
    getMessage: {
      request: 'GET /messages/{messageId}',
      params: { messageId: 'id' },
      query: { apply_markdown: false },
      output: { sender: ['message.sender_full_name', 'Ada'], text: ['message.content', 'Hello'] },
    },
    listChannels: {
      request: 'GET /streams',
      items: 'streams',
      output: { id: ['stream_id', 7], name: ['name', 'general'] },
    },
    uploadFile: {
      request: 'POST /user_uploads',
      params: { file: 'file' },
      sentence: '{file}',
      multipart: { filename: '{file}' },
      // Servers before Zulip 9.0 send only uri.
      output: { url: ['url ?? uri', '/user_uploads/1/report.pdf'] },
    },
  },
};
