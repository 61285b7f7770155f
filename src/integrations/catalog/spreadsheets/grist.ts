import type { Connector } from '../../connector-schema';
import { DOCUMENT_TABLE, SAMPLE_FIELDS } from './shared';

export const grist: Connector = {
  id: 'grist',
  name: 'Grist',
  color: '#087F5B',
  docsUrl: 'https://support.getgrist.com/api/',
  credentialsUrl: 'https://support.getgrist.com/rest-api/',
  baseUrl: '{serverUrl}/api',
  fields: { serverUrl: { type: 'url', default: 'https://docs.getgrist.com' }, apiKey: 'secret' },
  auth: { type: 'bearer', token: '{apiKey}' },
  test: { request: 'GET /orgs', account: '0.name' },
  operations: {
    createRecord: {
      request: 'POST /docs/{documentId}/tables/{tableId}/records',
      params: { ...DOCUMENT_TABLE, fields: 'keyValue' },
      sentence: 'in {tableId}',
      json: { records: [{ fields: '{fields}' }] },
      output: { id: ['records.0.id', 7] },
    },
    listRecords: {
      request: 'GET /docs/{documentId}/tables/{tableId}/records',
      params: DOCUMENT_TABLE,
      sentence: 'in {tableId}',
      items: 'records',
      output: { id: ['id', 7], fields: ['fields', SAMPLE_FIELDS] },
    },
    updateRecord: {
      request: 'PATCH /docs/{documentId}/tables/{tableId}/records',
      params: { ...DOCUMENT_TABLE, recordId: 'integer', fields: 'keyValue' },
      json: { records: [{ id: '{recordId}', fields: '{fields}' }] },
    },
    deleteRecord: {
      request: 'POST /docs/{documentId}/tables/{tableId}/data/delete',
      params: { ...DOCUMENT_TABLE, recordId: 'integer' },
      json: ['{recordId}'],
    },
  },
};
