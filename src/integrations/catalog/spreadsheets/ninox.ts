import type { Connector, Operation } from '../../connector-schema';
import { SAMPLE_FIELDS } from './shared';

const RECORDS_PATH = '/modules/{module}/tables/{table}/records';
/** The API takes the internal names of modules, tables and fields, not their labels. */
const MODULE_TABLE: Operation['params'] = {
  module: { type: 'id', example: 'household' },
  table: { type: 'id', example: 'expenses' },
};

/** The API of Ninox 4. Earlier versions have an incompatible API at api.ninox.com. */
export const ninox: Connector = {
  id: 'ninox',
  name: 'Ninox',
  color: '#2F4BC4',
  docsUrl: 'https://go.ninox.com/api/docs',
  baseUrl: 'https://go.ninox.com/api/v1/workspace/{workspaceId}',
  fields: { apiKey: 'secret', workspaceId: 'text' },
  auth: { type: 'bearer', token: '{apiKey}' },
  test: { request: 'GET /modules' },
  operations: {
    createRecord: {
      request: `POST ${RECORDS_PATH}`,
      params: { ...MODULE_TABLE, fields: 'keyValue' },
      sentence: 'in {table}',
      json: { records: ['{fields}'] },
      output: { id: ['data.ids.0', '7'] },
    },
    listRecords: {
      request: `GET ${RECORDS_PATH}`,
      params: MODULE_TABLE,
      sentence: 'in {table}',
      query: { limit: 100, offset: '{$page}' },
      items: 'data',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', '7'], fields: ['values', SAMPLE_FIELDS] },
    },
    updateRecord: {
      request: `PATCH ${RECORDS_PATH}`,
      params: { ...MODULE_TABLE, recordId: 'integer', fields: 'keyValue' },
      sentence: 'in {table}',
      json: { records: [{ '...': '{fields}', id: '{recordId}' }] },
    },
    deleteRecord: {
      request: `DELETE ${RECORDS_PATH}`,
      params: { ...MODULE_TABLE, recordId: 'integer' },
      sentence: 'from {table}',
      json: { records: ['{recordId}'] },
    },
  },
};
