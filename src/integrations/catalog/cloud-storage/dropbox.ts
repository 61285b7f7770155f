import type { Connector } from '../../connector-schema';
import {
  SAMPLE_NAME,
  SAMPLE_SIZE_BYTES,
  SAMPLE_TIME,
  DIRECTORY_OR_ROOT,
  FILE_PATH,
  DIRECTORY_PATH,
  SHOULD_REPLACE,
} from './shared';

export const dropbox: Connector = {
  id: 'dropbox',
  name: 'Dropbox',
  icon: 'dropbox',
  docsUrl: 'https://www.dropbox.com/developers/documentation/http/documentation',
  credentialsUrl: 'https://www.dropbox.com/developers/apps',
  baseUrl: 'https://api.dropboxapi.com/2',
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://www.dropbox.com/oauth2/authorize',
    tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
    authorizeQuery: { token_access_type: 'offline' },
    clientSecret: 'none',
  },
  test: {
    request: 'POST /users/get_current_account',
    isReadOnly: true,
    json: null,
    account: 'email',
  },
  operations: {
    listFiles: {
      request: 'POST /files/list_folder',
      isReadOnly: true,
      params: { directory: { type: 'text', isOptional: true, example: '/Photos' } },
      json: { path: { $if: 'directory', then: '/{directory|path}', else: '' } },
      items: 'entries',
      paging: {
        type: 'cursor',
        next: 'cursor',
        hasMore: 'has_more',
        nextRequest: {
          request: 'POST /files/list_folder/continue',
          isReadOnly: true,
          json: { cursor: '{$page}' },
        },
      },
      output: {
        name: ['name', SAMPLE_NAME],
        path: ['path_display', '/Photos/meter.jpg'],
        type: ['[".tag"]', 'file'],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
        modifiedAt: ['server_modified', SAMPLE_TIME],
      },
    },
    uploadFile: {
      request: 'POST https://content.dropboxapi.com/2/files/upload',
      params: { file: 'file', directory: DIRECTORY_OR_ROOT, shouldReplace: SHOULD_REPLACE },
      sentence: '{file} to {directory}',
      headers: {
        'Dropbox-API-Arg': {
          $json: {
            path: '/{directory|directory}{file|name}',
            mode: { $if: 'shouldReplace', then: 'overwrite', else: 'add' },
            autorename: true,
          },
        },
      },
      file: '{file}',
      contentType: 'application/octet-stream',
      output: { path: ['path_display', '/Photos/meter.jpg'] },
    },
    downloadFile: {
      request: 'POST https://content.dropboxapi.com/2/files/download',
      isReadOnly: true,
      params: { path: FILE_PATH },
      sentence: '{path}',
      headers: { 'Dropbox-API-Arg': { $json: { path: '/{path|path}' } } },
      response: 'file',
      downloadName: '{path}',
    },
    createDirectory: {
      request: 'POST /files/create_folder_v2',
      params: { path: DIRECTORY_PATH },
      sentence: '{path}',
      json: { path: '/{path|path}' },
      output: { path: ['metadata.path_display', '/Photos'] },
    },
    deleteFile: {
      request: 'POST /files/delete_v2',
      params: { path: FILE_PATH },
      sentence: '{path}',
      json: { path: '/{path|requireName|path}' },
    },
  },
};
