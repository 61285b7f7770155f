import type { Connector } from '../../connector-schema';
import { DOCUMENT_TABLE, SAMPLE_FIELDS } from './shared';

export const coda: Connector = {
  id: 'coda',
  name: 'Coda',
  icon: 'coda',
  docsUrl: 'https://coda.io/developers/apis/v1',
  credentialsUrl: 'https://coda.io/account',
  baseUrl: 'https://coda.io/apis/v1',
  fields: { token: { type: 'secret', label: 'apiToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /whoami', account: 'name' },
  operations: {
    addRow: {
      request: 'POST /docs/{documentId}/tables/{tableId}/rows',
      params: { ...DOCUMENT_TABLE, fields: 'keyValue' },
      sentence: 'to {tableId}',
      json: { rows: [{ cells: { $each: 'fields', as: { column: '{$key}', value: '{$item}' } } }] },
      output: { id: ['addedRowIds.0', 'i-bCdeFgh'] },
    },
    listRows: {
      request: 'GET /docs/{documentId}/tables/{tableId}/rows',
      params: DOCUMENT_TABLE,
      sentence: 'in {tableId}',
      query: { useColumnNames: true },
      items: 'items',
      paging: { type: 'url', next: 'nextPageLink' },
      output: { id: ['id', 'i-bCdeFgh'], fields: ['values', SAMPLE_FIELDS] },
    },
    getRow: {
      request: 'GET /docs/{documentId}/tables/{tableId}/rows/{rowId}',
      params: { ...DOCUMENT_TABLE, rowId: 'id' },
      query: { useColumnNames: true },
      output: ['values', SAMPLE_FIELDS],
    },
    listTables: {
      request: 'GET /docs/{documentId}/tables',
      params: { documentId: 'id' },
      items: 'items',
      paging: { type: 'url', next: 'nextPageLink' },
      output: { id: ['id', 'grid-pqRst'], name: ['name', 'Expenses'] },
    },
    listDocuments: {
      request: 'GET /docs',
      items: 'items',
      paging: { type: 'url', next: 'nextPageLink' },
      output: { id: ['id', 'AbCDeFGH'], name: ['name', 'Budget'] },
    },
  },
};
