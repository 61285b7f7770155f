import type { Connector, Operation } from '../../connector-schema';

const COLLECTION_OUTPUT: Operation['output'] = { id: ['_id', 5170264], name: ['title', 'Reading'] };

export const raindrop: Connector = {
  id: 'raindrop',
  name: 'Raindrop.io',
  color: '#0B7ED0',
  keywords: 'bookmark',
  docsUrl: 'https://developer.raindrop.io',
  credentialsUrl: 'https://app.raindrop.io/settings/integrations',
  baseUrl: 'https://api.raindrop.io/rest/v1',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  errors: { when: [{ path: 'result', equals: false }], message: ['errorMessage'] },
  test: { request: 'GET /user', account: 'user.fullName' },
  operations: {
    createBookmark: {
      request: 'POST /raindrop',
      params: {
        url: { type: 'id', example: 'https://example.com' },
        title: 'text?',
        tags: 'list?',
        collectionId: 'integer?',
      },
      sentence: '{url}',
      json: {
        link: '{url}',
        title: '{title}',
        tags: '{tags}',
        collection: { $id: '{collectionId}' },
        pleaseParse: {},
      },
      output: { id: ['item._id', '1042'] },
    },
    listBookmarks: {
      request: 'GET /raindrops/{collectionId}',
      params: { collectionId: { type: 'integer', default: 0 }, query: 'text?' },
      query: { search: '{query}', perpage: 50, page: '{$page}' },
      items: 'items',
      paging: { type: 'page', pageSize: 50, start: 0 },
      output: {
        id: ['_id', '1042'],
        title: ['title', 'Example'],
        url: ['link', 'https://example.com'],
      },
    },
    deleteBookmark: { request: 'DELETE /raindrop/{recordId}', params: { recordId: 'id' } },
    listCollections: {
      request: 'GET /collections',
      items: 'items',
      output: COLLECTION_OUTPUT,
    },
    listNestedCollections: {
      request: 'GET /collections/childrens',
      items: 'items',
      output: COLLECTION_OUTPUT,
    },
  },
};
