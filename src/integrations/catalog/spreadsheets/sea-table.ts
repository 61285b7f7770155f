import type { Connector } from '../../connector-schema';
import { SAMPLE_FIELDS } from './shared';

export const seaTable: Connector = {
  id: 'seaTable',
  name: 'SeaTable',
  color: '#C25E00',
  docsUrl: 'https://api.seatable.com/reference/introduction',
  credentialsUrl: 'https://api.seatable.com/reference/api-tokens',
  baseUrl: '{serverUrl}',
  fields: { serverUrl: { type: 'url', default: 'https://cloud.seatable.io' }, apiToken: 'secret' },
  auth: {
    type: 'tokenExchange',
    exchange: {
      request: 'GET /api/v2.1/dtable/app-access-token/',
      headers: { Authorization: 'Bearer {apiToken}' },
      save: {
        accessToken: ['access_token', 'access-token'],
        baseUuid: ['dtable_uuid', '650d8a0d'],
      },
    },
  },
  errors: { when: [{ path: 'success', equals: false }], message: ['error_message', 'error_msg'] },
  test: { request: 'GET /api-gateway/api/v2/dtables/{baseUuid}/metadata/' },
  operations: {
    addRow: {
      request: 'POST /api-gateway/api/v2/dtables/{baseUuid}/rows/',
      params: { table: 'text', fields: 'keyValue' },
      sentence: 'to {table}',
      json: { table_name: '{table}', rows: ['{fields}'] },
    },
    listRows: {
      request: 'GET /api-gateway/api/v2/dtables/{baseUuid}/rows/',
      params: { table: 'text' },
      sentence: 'in {table}',
      query: { table_name: '{table}', convert_keys: true, limit: 1000, start: '{$page}' },
      items: 'rows',
      paging: { type: 'offset', pageSize: 1000 },
      output: ['', SAMPLE_FIELDS],
    },
    updateRow: {
      request: 'PUT /api-gateway/api/v2/dtables/{baseUuid}/rows/',
      params: { table: 'text', rowId: 'id', fields: 'keyValue' },
      sentence: 'in {table}',
      json: { table_name: '{table}', updates: [{ row_id: '{rowId}', row: '{fields}' }] },
    },
    // The user's values are bound to the statement's question marks.
    runQuery: {
      request: 'POST /api-gateway/api/v2/dtables/{baseUuid}/sql/',
      params: {
        query: { type: 'multiline', example: 'SELECT * FROM Table1 WHERE Name = ?' },
        arguments: 'list?',
      },
      json: { sql: '{query}', parameters: '{arguments}', convert_keys: true },
      items: 'results',
      output: ['', SAMPLE_FIELDS],
    },
  },
};
