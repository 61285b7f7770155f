import type { Connector } from '../../connector-schema';
import {
  SAMPLE_NAME,
  SAMPLE_SIZE_BYTES,
  DIRECTORY_OR_ROOT,
  FILE_PATH,
  SHOULD_REPLACE,
} from './shared';

export const seafile: Connector = {
  id: 'seafile',
  name: 'Seafile',
  icon: 'seafile',
  docsUrl: 'https://seafile-api.readme.io/',
  baseUrl: '{serverUrl}/api2',
  fields: { serverUrl: 'url', token: 'secret' },
  auth: { type: 'header', headers: { Authorization: 'Token {token}' } },
  errors: { message: ['error_msg'] },
  test: { request: 'GET /account/info/', account: 'name' },
  operations: {
    listFiles: {
      request: 'GET /repos/{libraryId}/dir/',
      params: { libraryId: 'id', directory: DIRECTORY_OR_ROOT },
      sentence: 'in {directory}',
      query: { p: '/{directory|path}' },
      items: '',
      output: {
        name: ['name', SAMPLE_NAME],
        type: ['type', 'file'],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
      },
    },
    uploadFile: {
      params: {
        file: 'file',
        libraryId: 'id',
        directory: DIRECTORY_OR_ROOT,
        shouldReplace: SHOULD_REPLACE,
      },
      sentence: '{file} to {directory}',
      before: [
        {
          request: 'GET /repos/{libraryId}/upload-link/',
          query: { p: '/{directory|path}' },
          save: { uploadUrl: ['', 'https://files.example.com/seafhttp/upload-api/73c5d117'] },
        },
      ],
      request: 'POST {uploadUrl}',
      query: { 'ret-json': 1 },
      multipart: {
        parent_dir: '/{directory|path}',
        replace: { $if: 'shouldReplace', then: 1, else: 0 },
        file: '{file}',
      },
      output: { name: ['0.name', SAMPLE_NAME] },
    },
    downloadFile: {
      params: { libraryId: 'id', path: FILE_PATH },
      sentence: '{path}',
      before: [
        {
          request: 'GET /repos/{libraryId}/file/',
          query: { p: '/{path|path}', reuse: 1 },
          save: {
            downloadUrl: ['', 'https://files.example.com/seafhttp/files/adee6094/meter.jpg'],
          },
        },
      ],
      request: 'GET {downloadUrl}',
      response: 'file',
      downloadName: '{path}',
    },
    deleteFile: {
      request: 'DELETE /repos/{libraryId}/file/',
      params: { libraryId: 'id', path: FILE_PATH },
      sentence: '{path}',
      query: { p: '/{path|requireName|path}' },
    },
    listLibraries: {
      request: 'GET /repos/',
      items: '',
      output: { id: ['id', '9a513c2e-7d0e-4a7b-8f6d-1a905b1f0c52'], name: ['name', 'My Library'] },
    },
  },
};
