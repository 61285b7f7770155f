import type { Connector } from '../../connector-schema';
import { SAMPLE_FIELDS } from './shared';

export const teable: Connector = {
  id: 'teable',
  name: 'Teable',
  color: '#3F3F46',
  docsUrl: 'https://help.teable.ai/en/api-doc/overview',
  credentialsUrl: 'https://app.teable.ai/setting/personal-access-token',
  baseUrl: '{serverUrl}/api',
  fields: {
    serverUrl: { type: 'url', default: 'https://app.teable.ai' },
    token: { type: 'secret', label: 'accessToken' },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /auth/user', account: 'name' },
  operations: {
    createRecord: {
      request: 'POST /table/{tableId}/record',
      params: { tableId: 'id', fields: 'keyValue' },
      json: { fieldKeyType: 'name', typecast: true, records: [{ fields: '{fields}' }] },
      output: { id: ['records.0.id', 'recK4mQ7xT2bN9vLw3c'] },
    },
    listRecords: {
      request: 'GET /table/{tableId}/record',
      params: { tableId: 'id' },
      query: { fieldKeyType: 'name', take: 100, skip: '{$page}' },
      items: 'records',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', 'recK4mQ7xT2bN9vLw3c'], fields: ['fields', SAMPLE_FIELDS] },
    },
    getRecord: {
      request: 'GET /table/{tableId}/record/{recordId}',
      params: { tableId: 'id', recordId: 'id' },
      query: { fieldKeyType: 'name' },
      output: ['fields', SAMPLE_FIELDS],
    },
    updateRecord: {
      request: 'PATCH /table/{tableId}/record/{recordId}',
      params: { tableId: 'id', recordId: 'id', fields: 'keyValue' },
      json: { fieldKeyType: 'name', typecast: true, record: { fields: '{fields}' } },
    },
    deleteRecord: {
      request: 'DELETE /table/{tableId}/record/{recordId}',
      params: { tableId: 'id', recordId: 'id' },
    },
  },
};
