import type { Connector } from '../../connector-schema';
import { ROW_MATCH, SAMPLE_FIELDS } from './shared';

export const sheetDb: Connector = {
  id: 'sheetDb',
  name: 'SheetDB',
  color: '#3B5BDB',
  docsUrl: 'https://docs.sheetdb.io',
  credentialsUrl: 'https://sheetdb.io/app',
  baseUrl: 'https://sheetdb.io/api/v1/{apiId}',
  fields: { apiId: 'secret', token: 'secret?' },
  auth: { type: 'bearer' },
  test: { request: 'GET /name', account: 'name' },
  operations: {
    // RAW keeps text that starts with `=` from becoming a formula.
    addRow: {
      request: 'POST .',
      params: { fields: 'keyValue' },
      json: { data: ['{fields}'], mode: 'RAW' },
    },
    searchRows: {
      request: 'GET /search',
      params: { filter: 'keyValue' },
      query: { '...': '{filter}' },
      items: '',
      output: ['', SAMPLE_FIELDS],
    },
    updateRows: {
      request: 'PATCH /{column}/{value}',
      params: { ...ROW_MATCH, fields: 'keyValue' },
      json: { data: '{fields}', mode: 'RAW' },
      output: { rowCount: ['updated', 1] },
    },
    deleteRows: {
      request: 'DELETE /{column}/{value}',
      params: ROW_MATCH,
      output: { rowCount: ['deleted', 1] },
    },
    listColumns: { request: 'GET /keys', output: ['', ['Name', 'Amount']] },
  },
};
