import type { Connector, ParamOptions } from '../../connector-schema';
import {
  SAMPLE_NAME,
  SAMPLE_SIZE_BYTES,
  DIRECTORY_OR_ROOT,
  FILE_PATH,
  SHOULD_REPLACE,
} from './shared';

const MOUNT_ID: ParamOptions = { type: 'id', default: 'primary', isAdvanced: true };

export const koofr: Connector = {
  id: 'koofr',
  name: 'Koofr',
  color: '#4C9A2A',
  docsUrl: 'https://app.koofr.net/developers',
  credentialsUrl: 'https://app.koofr.net/app/admin/preferences/password',
  baseUrl: 'https://app.koofr.net',
  fields: { email: 'text', appPassword: 'secret' },
  auth: { type: 'basic', username: '{email}', password: '{appPassword}' },
  test: { request: 'GET /api/v2/user', account: 'email' },
  operations: {
    listFiles: {
      request: 'GET /api/v2/mounts/{libraryId}/files/list',
      params: {
        directory: DIRECTORY_OR_ROOT,
        libraryId: MOUNT_ID,
      },
      sentence: 'in {directory}',
      query: { path: '/{directory|path}' },
      items: 'files',
      output: {
        name: ['name', SAMPLE_NAME],
        type: ['type', 'file'],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
      },
    },
    uploadFile: {
      request: 'POST /content/api/v2/mounts/{libraryId}/files/put',
      params: {
        file: 'file',
        directory: DIRECTORY_OR_ROOT,
        shouldReplace: SHOULD_REPLACE,
        libraryId: MOUNT_ID,
      },
      sentence: '{file} to {directory}',
      query: {
        path: '/{directory|path}',
        filename: '{file|name}',
        info: true,
        overwrite: { $if: 'shouldReplace', then: true },
      },
      multipart: { file: '{file}' },
      output: { name: ['name', SAMPLE_NAME] },
    },
    downloadFile: {
      request: 'GET /content/api/v2/mounts/{libraryId}/files/get',
      params: { path: FILE_PATH, libraryId: MOUNT_ID },
      sentence: '{path}',
      query: { path: '/{path|path}' },
      response: 'file',
      downloadName: '{path}',
    },
    deleteFile: {
      request: 'DELETE /api/v2/mounts/{libraryId}/files/remove',
      params: { path: FILE_PATH, libraryId: MOUNT_ID },
      sentence: '{path}',
      query: { path: '/{path|requireName|path}' },
    },
    listLibraries: {
      request: 'GET /api/v2/mounts',
      items: 'mounts',
      output: { id: ['id', '41de0c7a-52b9-4f06-8d13-6e9b2a7f5c48'], name: ['name', 'Koofr'] },
    },
  },
};
