import type { Connector } from '../../connector-schema';

export const mastodon: Connector = {
  id: 'mastodon',
  name: 'Mastodon',
  icon: 'mastodon',
  keywords: 'toot fediverse',
  docsUrl: 'https://docs.joinmastodon.org/methods/',
  baseUrl: '{serverUrl}/api',
  fields: {
    serverUrl: { type: 'url', default: 'https://mastodon.social' },
    token: { type: 'secret', label: 'accessToken' },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /v1/accounts/verify_credentials', account: 'acct' },
  operations: {
    createPost: {
      request: 'POST /v1/statuses',
      params: {
        text: 'multiline',
        visibility: {
          type: 'choice',
          options: {
            accountDefault: null,
            public: 'public',
            unlisted: 'unlisted',
            private: 'private',
          },
        },
        fileId: { type: 'id', isOptional: true, isAdvanced: true },
      },
      sentence: '{text}',
      json: { status: '{text}', visibility: '{visibility}', media_ids: ['{fileId}'] },
      output: { id: ['id', '103254962155278888'], url: ['url', 'https://mastodon.social/@ada/1'] },
    },
    deletePost: { request: 'DELETE /v1/statuses/{postId}', params: { postId: 'id' } },
    listPosts: {
      request: 'GET /v1/timelines/home',
      query: { limit: 40 },
      items: '',
      paging: { type: 'linkHeader' },
      output: {
        id: ['id', '103254962155278888'],
        author: ['account.acct', 'ada'],
        html: ['content', '<p>Hello</p>'],
        url: ['url', 'https://mastodon.social/@ada/1'],
      },
    },
    listNotifications: {
      request: 'GET /v1/notifications',
      items: '',
      paging: { type: 'linkHeader' },
      output: {
        id: ['id', '34975861'],
        type: ['type', 'mention'],
        sender: ['account.acct', 'ada'],
      },
    },
    uploadFile: {
      request: 'POST /v2/media',
      params: { file: 'file', description: 'text?' },
      sentence: '{file}',
      multipart: { file: '{file}', description: '{description}' },
      output: { fileId: ['id', '22348641'] },
    },
  },
};
