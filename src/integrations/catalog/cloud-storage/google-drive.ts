import type { Connector } from '../../connector-schema';
import { GOOGLE_CREDENTIALS_URL, defineGoogleAuth } from '../oauth-providers';
import { SAMPLE_NAME, SAMPLE_SIZE_BYTES, SAMPLE_TIME } from './shared';

export const googleDrive: Connector = {
  id: 'googleDrive',
  name: 'Google Drive',
  icon: 'googledrive',
  docsUrl: 'https://developers.google.com/workspace/drive/api/reference/rest/v3',
  credentialsUrl: GOOGLE_CREDENTIALS_URL,
  baseUrl: 'https://www.googleapis.com',
  auth: defineGoogleAuth('drive'),
  test: { request: 'GET /drive/v3/about', query: { fields: 'user' }, account: 'user.emailAddress' },
  operations: {
    listFiles: {
      request: 'GET /drive/v3/files',
      params: { directoryId: { type: 'id', default: 'root' } },
      query: {
        q: "'{directoryId|backslash}' in parents and trashed = false",
        fields: 'nextPageToken,files(id,name,mimeType,size,modifiedTime)',
        supportsAllDrives: true,
        includeItemsFromAllDrives: true,
        pageSize: 100,
        pageToken: '{$page}',
      },
      items: 'files',
      paging: { type: 'cursor', next: 'nextPageToken' },
      output: {
        id: ['id', '1Zd7kQv3mB9xT2'],
        name: ['name', SAMPLE_NAME],
        mimeType: ['mimeType', 'image/jpeg'],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
        modifiedAt: ['modifiedTime', SAMPLE_TIME],
      },
    },
    uploadFile: {
      params: { file: 'file', directoryId: { type: 'id', default: 'root' }, name: 'text?' },
      sentence: '{file}',
      before: [
        {
          request: 'POST /upload/drive/v3/files',
          query: { uploadType: 'resumable', supportsAllDrives: true, fields: 'id,webViewLink' },
          json: {
            name: { $if: 'name', then: '{name}', else: '{file|name}' },
            parents: ['{directoryId}'],
          },
          save: {
            uploadUrl: [
              '$headers.location',
              'https://www.googleapis.com/upload/drive/v3/files?upload_id=1',
            ],
          },
        },
      ],
      request: 'PUT {uploadUrl}',
      file: '{file}',
      output: {
        id: ['id', '1Zd7kQv3mB9xT2'],
        url: ['webViewLink', 'https://drive.google.com/file/d/1Zd7kQv3mB9xT2/view'],
      },
    },
    downloadFile: {
      params: { fileId: 'id' },
      sentence: '{fileId}',
      before: [
        {
          request: 'GET /drive/v3/files/{fileId}',
          query: { fields: 'name', supportsAllDrives: true },
          save: { remoteName: ['name', SAMPLE_NAME] },
        },
      ],
      request: 'GET /drive/v3/files/{fileId}',
      query: { alt: 'media', supportsAllDrives: true },
      response: 'file',
      downloadName: '{remoteName}',
    },
    createDirectory: {
      request: 'POST /drive/v3/files',
      params: {
        name: 'text',
        directoryId: { type: 'id', default: 'root', label: 'parentDirectoryId' },
      },
      sentence: '{name}',
      query: { supportsAllDrives: true },
      json: {
        name: '{name}',
        mimeType: 'application/vnd.google-apps.folder',
        parents: ['{directoryId}'],
      },
      output: { id: ['id', '1Fq8nWc5hL0rY4'] },
    },
    // DELETE would bypass the trash, from which the user can restore the file.
    deleteFile: {
      request: 'PATCH /drive/v3/files/{fileId}',
      params: { fileId: 'id' },
      sentence: '{fileId}',
      query: { supportsAllDrives: true },
      json: { trashed: true },
    },
  },
};
