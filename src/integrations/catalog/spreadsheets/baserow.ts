import type { Connector } from '../../connector-schema';
import { SAMPLE_FIELDS } from './shared';

export const baserow: Connector = {
  id: 'baserow',
  name: 'Baserow',
  icon: 'baserow',
  docsUrl: 'https://baserow.io/docs/apis/rest-api',
  credentialsUrl: 'https://baserow.io/user-docs/personal-api-tokens',
  baseUrl: '{serverUrl}/api/database',
  fields: { serverUrl: { type: 'url', default: 'https://api.baserow.io' }, token: 'secret' },
  auth: { type: 'header', headers: { Authorization: 'Token {token}' } },
  query: { user_field_names: true },
  test: { request: 'GET /tokens/check/' },
  operations: {
    addRow: {
      request: 'POST /rows/table/{tableId}/',
      params: { tableId: 'id', fields: 'keyValue' },
      json: '{fields}',
      output: { id: ['id', '7'] },
    },
    listRows: {
      request: 'GET /rows/table/{tableId}/',
      params: { tableId: 'id', query: 'text?' },
      query: { search: '{query}', size: 200 },
      items: 'results',
      paging: { type: 'url', next: 'next' },
      output: ['', SAMPLE_FIELDS],
    },
    getRow: {
      request: 'GET /rows/table/{tableId}/{rowId}/',
      params: { tableId: 'id', rowId: 'id' },
      output: ['', SAMPLE_FIELDS],
    },
    updateRow: {
      request: 'PATCH /rows/table/{tableId}/{rowId}/',
      params: { tableId: 'id', rowId: 'id', fields: 'keyValue' },
      json: '{fields}',
    },
    deleteRow: {
      request: 'DELETE /rows/table/{tableId}/{rowId}/',
      params: { tableId: 'id', rowId: 'id' },
    },
  },
};
