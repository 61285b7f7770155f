import type { Connector } from '../../connector-schema';
import { defineWebDavOperations } from './shared';

export const webDav: Connector = {
  id: 'webDav',
  name: 'WebDAV',
  color: '#52667A',
  keywords: 'NAS Synology QNAP',
  docsUrl: 'https://www.rfc-editor.org/rfc/rfc4918',
  baseUrl: '{serverUrl}',
  fields: {
    serverUrl: { type: 'url', example: 'https://nas.example.com/dav' },
    username: 'text',
    password: 'secret',
  },
  auth: { type: 'basic', username: '{username}', password: '{password}' },
  test: { request: 'PROPFIND /', headers: { Depth: '0' } },
  operations: defineWebDavOperations('/'),
};
