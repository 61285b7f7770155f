import type { Connector } from '../../connector-schema';
import { BASE_TABLE, SAMPLE_FIELDS } from './shared';

export const airtable: Connector = {
  id: 'airtable',
  name: 'Airtable',
  icon: 'airtable',
  docsUrl: 'https://airtable.com/developers/web/api/introduction',
  credentialsUrl: 'https://airtable.com/create/tokens',
  baseUrl: 'https://api.airtable.com/v0',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /meta/whoami' },
  operations: {
    createRecord: {
      request: 'POST /{baseId}/{tableId}',
      params: { ...BASE_TABLE, fields: 'keyValue' },
      sentence: 'in {tableId}',
      json: { fields: '{fields}', typecast: true },
      output: { id: ['id', 'rec560UJdUtocSouk'] },
    },
    listRecords: {
      request: 'GET /{baseId}/{tableId}',
      params: { ...BASE_TABLE, view: 'text?' },
      sentence: 'in {tableId}',
      query: { view: '{view}', offset: '{$page}' },
      items: 'records',
      paging: { type: 'cursor', next: 'offset' },
      output: { id: ['id', 'rec560UJdUtocSouk'], fields: ['fields', SAMPLE_FIELDS] },
    },
    updateRecord: {
      request: 'PATCH /{baseId}/{tableId}/{recordId}',
      params: { ...BASE_TABLE, recordId: 'id', fields: 'keyValue' },
      json: { fields: '{fields}', typecast: true },
    },
    deleteRecord: {
      request: 'DELETE /{baseId}/{tableId}/{recordId}',
      params: { ...BASE_TABLE, recordId: 'id' },
    },
    listDatabases: {
      request: 'GET /meta/bases',
      query: { offset: '{$page}' },
      items: 'bases',
      paging: { type: 'cursor', next: 'offset' },
      output: { id: ['id', 'appLkNDICXNqxSDhG'], name: ['name', 'Expenses'] },
    },
  },
};
