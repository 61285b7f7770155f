import type { Connector } from '../../connector-schema';
import { BASE_TABLE, SAMPLE_FIELDS } from './shared';

export const nocodb: Connector = {
  id: 'nocodb',
  name: 'NocoDB',
  color: '#3366FF',
  docsUrl: 'https://nocodb.com/apis/v3/data',
  credentialsUrl: 'https://app.nocodb.com/#/account/tokens',
  baseUrl: '{serverUrl}/api',
  fields: { serverUrl: { type: 'url', default: 'https://app.nocodb.com' }, apiToken: 'secret' },
  auth: { type: 'header', headers: { 'xc-token': '{apiToken}' } },
  test: { request: 'GET /v1/auth/user/me', account: 'email' },
  operations: {
    createRecord: {
      request: 'POST /v3/data/{baseId}/{tableId}/records',
      params: { ...BASE_TABLE, fields: 'keyValue' },
      json: [{ fields: '{fields}' }],
      output: { id: ['records.0.id', '7'] },
    },
    listRecords: {
      request: 'GET /v3/data/{baseId}/{tableId}/records',
      params: BASE_TABLE,
      items: 'records',
      paging: { type: 'url', next: 'next' },
      output: { id: ['id', '7'], fields: ['fields', SAMPLE_FIELDS] },
    },
    getRecord: {
      request: 'GET /v3/data/{baseId}/{tableId}/records/{recordId}',
      params: { ...BASE_TABLE, recordId: 'id' },
      output: ['fields', SAMPLE_FIELDS],
    },
    updateRecord: {
      request: 'PATCH /v3/data/{baseId}/{tableId}/records',
      params: { ...BASE_TABLE, recordId: 'id', fields: 'keyValue' },
      json: [{ id: '{recordId}', fields: '{fields}' }],
    },
    deleteRecord: {
      request: 'DELETE /v3/data/{baseId}/{tableId}/records',
      params: { ...BASE_TABLE, recordId: 'id' },
      json: [{ id: '{recordId}' }],
    },
  },
};
