import type { Connector } from '../../connector-schema';

export const vk: Connector = {
  id: 'vk',
  name: 'VK',
  icon: 'vk',
  keywords: 'vkontakte',
  docsUrl: 'https://dev.vk.com/method',
  credentialsUrl: 'https://dev.vk.com/api/access-token/getting-started',
  baseUrl: 'https://api.vk.ru/method',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  query: { v: '5.199' },
  errors: {
    when: [{ path: 'error' }],
    unauthorized: [{ path: 'error.error_code', equals: 5 }],
    message: ['error.error_msg'],
  },
  test: { request: 'GET /users.get', account: 'response.0.first_name' },
  operations: {
    sendMessage: {
      request: 'POST /messages.send',
      params: { text: 'multiline', chatId: 'id' },
      sentence: '{text}',
      form: { peer_id: '{chatId}', message: '{text}', random_id: '{$random}' },
      output: { messageId: ['response', 412] },
    },
    listChats: {
      request: 'GET /messages.getConversations',
      query: { count: 100, offset: '{$page}' },
      items: 'response.items',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['conversation.peer.id', 1042], lastText: ['last_message.text', 'Hello'] },
    },
    listMessages: {
      request: 'GET /messages.getHistory',
      params: { chatId: 'id' },
      query: { peer_id: '{chatId}', count: 100, offset: '{$page}' },
      items: 'response.items',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', 412], userId: ['from_id', 1042], text: ['text', 'Hello'] },
    },
    createPost: {
      request: 'POST /wall.post',
      params: { text: 'multiline', owner: 'id?' },
      sentence: '{text}',
      form: { owner_id: '{owner}', message: '{text}' },
      output: { id: ['response.post_id', 57] },
    },
    listPosts: {
      request: 'GET /wall.get',
      params: { owner: 'id?' },
      query: { domain: '{owner}', count: 100, offset: '{$page}' },
      items: 'response.items',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', 57], text: ['text', 'Hello'] },
    },
  },
};
