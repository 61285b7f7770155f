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

export const yandexDisk: Connector = {
  id: 'yandexDisk',
  name: 'Yandex Disk',
  color: '#1F7BF2',
  docsUrl: 'https://yandex.com/dev/disk-api/doc/en/',
  credentialsUrl: 'https://oauth.yandex.com/client/new',
  baseUrl: 'https://cloud-api.yandex.net/v1/disk',
  fields: { token: 'secret' },
  auth: { type: 'header', headers: { Authorization: 'OAuth {token}' } },
  test: { request: 'GET .' },
  operations: {
    listFiles: {
      request: 'GET /resources',
      params: { directory: DIRECTORY_OR_ROOT },
      sentence: 'in {directory}',
      query: { path: '{directory}', limit: 100, offset: '{$page}' },
      items: '_embedded.items',
      paging: { type: 'offset', pageSize: 100 },
      output: {
        name: ['name', SAMPLE_NAME],
        path: ['path', 'disk:/Photos/meter.jpg'],
        type: ['type', 'file'],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
        modifiedAt: ['modified', SAMPLE_TIME],
      },
    },
    uploadFile: {
      params: { file: 'file', directory: DIRECTORY_OR_ROOT, shouldReplace: SHOULD_REPLACE },
      sentence: '{file} to {directory}',
      before: [
        {
          request: 'GET /resources/upload',
          query: {
            path: 'disk:/{directory|after:disk:/|directory}{file|name}',
            overwrite: '{shouldReplace}',
          },
          save: { uploadUrl: ['href', 'https://uploader1.disk.yandex.net/upload-target/1'] },
        },
      ],
      request: 'PUT {uploadUrl}',
      file: '{file}',
    },
    downloadFile: {
      params: { path: FILE_PATH },
      sentence: '{path}',
      before: [
        {
          request: 'GET /resources/download',
          query: { path: '{path}' },
          save: { downloadUrl: ['href', 'https://downloader.disk.yandex.ru/disk/1'] },
        },
      ],
      request: 'GET {downloadUrl}',
      // Unlike the upload link, the download link needs the token.
      trustedOrigins: ['https://downloader.disk.yandex.ru', 'https://downloader.dst.yandex.ru'],
      response: 'file',
      downloadName: '{path}',
    },
    createDirectory: {
      request: 'PUT /resources',
      params: { path: DIRECTORY_PATH },
      sentence: '{path}',
      query: { path: '{path}' },
    },
    deleteFile: {
      request: 'DELETE /resources',
      params: { path: FILE_PATH },
      sentence: '{path}',
      query: { path: '{path|requireName}' },
    },
  },
};
