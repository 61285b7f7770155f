import type { Connector } from '../../connector-schema';
import { SAMPLE_NAME, SAMPLE_SIZE_BYTES, SHOULD_REPLACE } from './shared';

export const pcloud: Connector = {
  id: 'pcloud',
  name: 'pCloud',
  color: '#0E9AA7',
  docsUrl: 'https://docs.pcloud.com/',
  credentialsUrl: 'https://docs.pcloud.com/my_apps/',
  baseUrl: 'https://{host}',
  fields: { host: { type: 'host', options: ['api.pcloud.com', 'eapi.pcloud.com'] } },
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://my.pcloud.com/oauth2/authorize',
    tokenUrl: 'https://{host}/oauth2_token',
    clientSecret: 'required',
  },
  errors: {
    when: [{ path: 'result', notEquals: 0 }],
    unauthorized: [{ path: 'result', oneOf: [1000, 2000, 2094, 2095] }],
  },
  test: { request: 'GET /userinfo', account: 'email' },
  operations: {
    listFiles: {
      request: 'GET /listfolder',
      params: { directoryId: { type: 'id', default: '0' } },
      query: { folderid: '{directoryId}' },
      items: 'metadata.contents',
      output: {
        fileId: ['fileid', '1729212'],
        directoryId: ['folderid', '230807'],
        name: ['name', SAMPLE_NAME],
        isDirectory: ['isfolder', false],
        sizeBytes: ['size', SAMPLE_SIZE_BYTES],
      },
    },
    uploadFile: {
      request: 'POST /uploadfile',
      params: {
        file: 'file',
        directoryId: { type: 'id', default: '0' },
        shouldReplace: SHOULD_REPLACE,
      },
      sentence: '{file}',
      query: {
        folderid: '{directoryId}',
        nopartial: 1,
        renameifexists: { $if: 'shouldReplace', else: 1 },
      },
      multipart: { file: '{file}' },
      output: { id: ['metadata.0.fileid', '1729212'], name: ['metadata.0.name', SAMPLE_NAME] },
    },
    downloadFile: {
      params: { fileId: 'id' },
      sentence: '{fileId}',
      before: [
        {
          request: 'GET /getfilelink',
          query: { fileid: '{fileId}', forcedownload: 1 },
          save: {
            contentHost: ['hosts.0', 'c63.pcloud.com'],
            contentPath: ['path', '/dhZ7k/meter.jpg'],
          },
        },
      ],
      request: 'GET https://{contentHost}/{contentPath|urlDecode|path}',
      response: 'file',
    },
    createDirectory: {
      request: 'POST /createfolder',
      params: {
        name: 'text',
        directoryId: { type: 'id', default: '0', label: 'parentDirectoryId' },
      },
      sentence: '{name}',
      form: { folderid: '{directoryId}', name: '{name}' },
      output: { id: ['metadata.folderid', '230807'] },
    },
    deleteFile: {
      request: 'POST /deletefile',
      params: { fileId: 'id' },
      sentence: '{fileId}',
      form: { fileid: '{fileId}' },
    },
  },
};
