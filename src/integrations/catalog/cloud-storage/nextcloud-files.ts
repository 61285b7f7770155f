import type { Connector } from '../../connector-schema';
import { FILE_PATH, defineWebDavOperations } from './shared';

export const nextcloudFiles: Connector = {
  id: 'nextcloudFiles',
  name: 'Nextcloud Files',
  icon: 'nextcloud',
  keywords: 'ownCloud',
  docsUrl: 'https://docs.nextcloud.com/server/latest/developer_manual/client_apis/WebDAV/',
  baseUrl: '{serverUrl}',
  fields: { serverUrl: 'url', username: 'text', appPassword: 'secret' },
  auth: { type: 'basic', username: '{username}', password: '{appPassword}' },
  errors: { message: ['ocs.meta.message'] },
  test: { request: 'PROPFIND /remote.php/dav/files/{username}/', headers: { Depth: '0' } },
  operations: {
    ...defineWebDavOperations('/remote.php/dav/files/{username}/'),
    createShareLink: {
      request: 'POST /ocs/v2.php/apps/files_sharing/api/v1/shares',
      params: { path: FILE_PATH, until: 'date?' },
      sentence: 'for {path}',
      headers: { 'OCS-APIRequest': 'true' },
      query: { format: 'json' },
      // Share type 3 is a public link, and permission 1 is reading.
      form: {
        path: '/{path|requireName|path}',
        shareType: 3,
        permissions: 1,
        expireDate: '{until|date}',
      },
      output: { url: ['ocs.data.url', 'https://cloud.example.com/s/Xq7Lm2Pd'] },
    },
  },
};
