import type { Connector } from '../../connector-schema';
import { SAMPLE_SIZE_BYTES } from './shared';

export const cloudinary: Connector = {
  id: 'cloudinary',
  name: 'Cloudinary',
  icon: 'cloudinary',
  docsUrl: 'https://cloudinary.com/documentation/image_upload_api_reference',
  credentialsUrl: 'https://console.cloudinary.com/app/settings/api-keys',
  baseUrl: 'https://api.cloudinary.com/v1_1/{cloudName}',
  fields: { cloudName: 'text', apiKey: 'text', apiSecret: 'secret' },
  auth: { type: 'basic', username: '{apiKey}', password: '{apiSecret}' },
  test: { request: 'GET /ping' },
  operations: {
    uploadFile: {
      request: 'POST /auto/upload',
      params: { file: 'file', directory: 'text?', tags: 'list?' },
      sentence: '{file}',
      multipart: { folder: '{directory}', tags: '{tags|join}', file: '{file}' },
      output: {
        id: ['asset_id', '3515c6000a548515f1134043f9785c2f'],
        url: ['secure_url', 'https://res.cloudinary.com/demo/image/upload/meter.jpg'],
      },
    },
    searchFiles: {
      request: 'POST /resources/search',
      isReadOnly: true,
      params: { query: { type: 'text', isOptional: true, example: 'tags=meter' } },
      json: { expression: '{query}', max_results: 100, next_cursor: '{$page}' },
      items: 'resources',
      paging: { type: 'cursor', next: 'next_cursor' },
      output: {
        id: ['asset_id', '3515c6000a548515f1134043f9785c2f'],
        name: ['public_id', 'meter'],
        sizeBytes: ['bytes', SAMPLE_SIZE_BYTES],
        url: ['secure_url', 'https://res.cloudinary.com/demo/image/upload/meter.jpg'],
      },
    },
    deleteFile: {
      request: 'POST /asset/destroy',
      params: { fileId: 'id' },
      sentence: '{fileId}',
      json: { asset_id: '{fileId}' },
      errors: { when: [{ path: 'result', notEquals: 'ok' }], message: ['result'] },
    },
    getUsage: {
      request: 'GET /usage',
      output: {
        plan: ['plan', 'Free'],
        storageBytes: ['storage.usage', SAMPLE_SIZE_BYTES],
        usedCredits: ['credits.usage', 3.1],
      },
    },
  },
};
