import type { Connector } from '../../connector-schema';

export const smartsheet: Connector = {
  id: 'smartsheet',
  name: 'Smartsheet',
  color: '#143059',
  docsUrl: 'https://developers.smartsheet.com/api/smartsheet/openapi',
  credentialsUrl: 'https://help.smartsheet.com/articles/2482389-generate-API-key',
  baseUrl: 'https://{host}/2.0',
  fields: {
    token: { type: 'secret', label: 'accessToken' },
    host: {
      type: 'host',
      options: ['api.smartsheet.com', 'api.smartsheet.eu', 'api.smartsheet.au'],
    },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /users/me', account: 'email' },
  operations: {
    addRow: {
      request: 'POST /sheets/{spreadsheetId}/rows',
      params: {
        spreadsheetId: 'id',
        fields: {
          type: 'keyValue',
          label: 'cellsByColumnId',
          example: { 7960873114331012: 'Coffee' },
        },
      },
      json: [
        {
          toBottom: true,
          cells: { $each: 'fields', as: { columnId: '{$key|number}', value: '{$item}' } },
        },
      ],
      output: { id: ['result.0.id', '7670198317672324'] },
    },
    getSpreadsheet: {
      request: 'GET /sheets/{spreadsheetId}',
      params: { spreadsheetId: 'id' },
      output: {
        name: ['name', 'Expenses'],
        columns: ['columns', [{ id: 1, title: 'Name' }]],
        rows: ['rows', [{ id: 2, cells: [] }]],
      },
    },
    updateRow: {
      request: 'PUT /sheets/{spreadsheetId}/rows',
      params: {
        spreadsheetId: 'id',
        rowId: 'integer',
        fields: {
          type: 'keyValue',
          label: 'cellsByColumnId',
          example: { 7960873114331012: 'Coffee' },
        },
      },
      json: [
        {
          id: '{rowId}',
          cells: { $each: 'fields', as: { columnId: '{$key|number}', value: '{$item}' } },
        },
      ],
    },
    deleteRow: {
      request: 'DELETE /sheets/{spreadsheetId}/rows',
      params: { spreadsheetId: 'id', rowId: 'integer' },
      query: { ids: '{rowId}' },
    },
    listTables: {
      request: 'GET /sheets',
      query: { pageSize: 100, page: '{$page}' },
      items: 'data',
      paging: { type: 'page', pageSize: 100 },
      output: { id: ['id', '4583173393803140'], name: ['name', 'Expenses'] },
    },
  },
};
