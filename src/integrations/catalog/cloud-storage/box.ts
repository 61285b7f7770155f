import type { Connector } from '../../connector-schema';
import { SAMPLE_NAME, SAMPLE_SIZE_BYTES, SAMPLE_TIME } from './shared';

export const box: Connector = {
  id: 'box',
  name: 'Box',
  icon: 'box',
  docsUrl: 'https://developer.box.com/reference/',
  credentialsUrl: 'https://app.box.com/developers/console',
  baseUrl: 'https://api.box.com/2.0',
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://account.box.com/api/oauth2/authorize',
    tokenUrl: 'https://api.box.com/oauth2/token',
    clientSecret: 'required',
  },
  test: { request: 'GET /users/me', account: 'login' },
  operations: {
    listFiles: {
      request: 'GET /folders/{directoryId}/items',
      params: { directoryId: { type: 'id', default: '0' } },
      query: { fields: 'name,size,modified_at', limit: 100, offset: '{$page}' },
      items: 'entries',
      paging: { type: 'offset', pageSize: 100 },
      output: {
        id: ['id', '1470318826'],
        name: ['name', SAMPLE_NAME],
        type: ['type', 'file'],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
        modifiedAt: ['modified_at', SAMPLE_TIME],
      },
    },
    // Box requires the attributes part to precede the file part.
    uploadFile: {
      request: 'POST https://upload.box.com/api/2.0/files/content',
      params: { file: 'file', directoryId: { type: 'id', default: '0' }, name: 'text?' },
      sentence: '{file}',
      multipart: {
        attributes: {
          name: { $if: 'name', then: '{name}', else: '{file|name}' },
          parent: { id: '{directoryId}' },
        },
        file: '{file}',
      },
      output: { id: ['entries.0.id', '1470318826'] },
    },
    downloadFile: {
      request: 'GET /files/{fileId}/content',
      params: { fileId: 'id' },
      sentence: '{fileId}',
      response: 'file',
    },
    createDirectory: {
      request: 'POST /folders',
      params: {
        name: 'text',
        directoryId: { type: 'id', default: '0', label: 'parentDirectoryId' },
      },
      sentence: '{name}',
      json: { name: '{name}', parent: { id: '{directoryId}' } },
      output: { id: ['id', '253907114'] },
    },
    deleteFile: {
      request: 'DELETE /files/{fileId}',
      params: { fileId: 'id' },
      sentence: '{fileId}',
    },
  },
};
