import type { Connector } from '../../connector-schema';
import { MICROSOFT_CREDENTIALS_URL, defineMicrosoftAuth } from '../oauth-providers';
import {
  SAMPLE_NAME,
  SAMPLE_SIZE_BYTES,
  SAMPLE_TIME,
  DIRECTORY_OR_ROOT,
  SHOULD_REPLACE,
} from './shared';

export const oneDrive: Connector = {
  id: 'oneDrive',
  name: 'OneDrive',
  color: '#0364B8',
  keywords: 'Microsoft',
  docsUrl: 'https://learn.microsoft.com/graph/api/resources/driveitem',
  credentialsUrl: MICROSOFT_CREDENTIALS_URL,
  baseUrl: 'https://graph.microsoft.com/v1.0/me/drive',
  auth: defineMicrosoftAuth('Files.ReadWrite'),
  test: { request: 'GET .', account: 'owner.user.displayName' },
  operations: {
    listFiles: {
      request: 'GET /items/{directoryId}/children',
      params: { directoryId: { type: 'id', default: 'root' } },
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: {
        id: ['id', '01BYE5RZ6QN3ZWBT'],
        name: ['name', SAMPLE_NAME],
        mimeType: ['file.mimeType', 'image/jpeg'],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
        modifiedAt: ['lastModifiedDateTime', SAMPLE_TIME],
      },
    },
    uploadFile: {
      request: 'PUT /root:/{directory|directory|path}{file|name}:/content',
      params: { file: 'file', directory: DIRECTORY_OR_ROOT, shouldReplace: SHOULD_REPLACE },
      sentence: '{file} to {directory}',
      query: {
        '@microsoft.graph.conflictBehavior': {
          $if: 'shouldReplace',
          then: 'replace',
          else: 'rename',
        },
      },
      file: '{file}',
      output: {
        id: ['id', '01BYE5RZ6QN3ZWBT'],
        name: ['name', SAMPLE_NAME],
        url: ['webUrl', 'https://onedrive.live.com/?id=01BYE5RZ6QN3ZWBT'],
      },
    },
    downloadFile: {
      request: 'GET /items/{fileId}/content',
      params: { fileId: 'id' },
      sentence: '{fileId}',
      response: 'file',
    },
    createShareLink: {
      request: 'POST /items/{fileId}/createLink',
      params: { fileId: 'id' },
      sentence: 'for {fileId}',
      json: { type: 'view' },
      output: { url: ['link.webUrl', 'https://1drv.ms/i/s!AkD7qXv3'] },
    },
    deleteFile: {
      request: 'DELETE /items/{fileId}',
      params: { fileId: 'id' },
      sentence: '{fileId}',
    },
  },
};
