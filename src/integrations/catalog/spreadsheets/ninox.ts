import type { Connector } from '../../connector-schema';
import { BASE_TABLE, SAMPLE_FIELDS } from './shared';

export const ninox: Connector = {
  id: 'ninox',
  name: 'Ninox',
  color: '#2F4BC4',
  docsUrl: 'https://docs.ninox.com/en/api/public-cloud-apis',
  credentialsUrl: 'https://admin.ninox.com',
  baseUrl: 'https://api.ninox.com/v1/teams/{teamId}/databases',
  fields: { apiKey: 'secret', teamId: 'text' },
  auth: { type: 'bearer', token: '{apiKey}' },
  test: { request: 'GET .' },
  operations: {
    createRecord: {
      request: 'POST /{baseId}/tables/{tableId}/records',
      params: { ...BASE_TABLE, fields: 'keyValue' },
      json: [{ fields: '{fields}' }],
      output: { id: ['0.id', '7'] },
    },
    listRecords: {
      request: 'GET /{baseId}/tables/{tableId}/records',
      params: BASE_TABLE,
      query: { perPage: 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100, start: 0 },
      output: { id: ['id', '7'], fields: ['fields', SAMPLE_FIELDS] },
    },
    updateRecord: {
      request: 'PUT /{baseId}/tables/{tableId}/records/{recordId}',
      params: { ...BASE_TABLE, recordId: 'id', fields: 'keyValue' },
      json: { fields: '{fields}' },
    },
    deleteRecord: {
      request: 'DELETE /{baseId}/tables/{tableId}/records/{recordId}',
      params: { ...BASE_TABLE, recordId: 'id' },
    },
  },
};
