import type { Connector } from '../../connector-schema';
import { MICROSOFT_CREDENTIALS_URL, defineMicrosoftAuth } from '../oauth-providers';

export const microsoftExcel: Connector = {
  id: 'microsoftExcel',
  name: 'Microsoft Excel',
  color: '#107C41',
  docsUrl: 'https://learn.microsoft.com/graph/api/resources/excel',
  credentialsUrl: MICROSOFT_CREDENTIALS_URL,
  baseUrl: 'https://graph.microsoft.com/v1.0/me/drive',
  auth: defineMicrosoftAuth('Files.ReadWrite'),
  test: { request: 'GET .', account: 'owner.user.displayName' },
  operations: {
    addRow: {
      request: 'POST /root:/{path|path}:/workbook/tables/{table}/rows/add',
      params: {
        values: 'list',
        path: { type: 'id', example: 'Expenses.xlsx' },
        table: { type: 'id', default: 'Table1' },
      },
      sentence: '{values} to {path}',
      json: { values: ['{values|cells}'] },
    },
    listRows: {
      request: 'GET /root:/{path|path}:/workbook/tables/{table}/rows',
      params: {
        path: { type: 'id', example: 'Expenses.xlsx' },
        table: { type: 'id', default: 'Table1' },
      },
      sentence: 'in {path}',
      query: { $top: 500, $skip: '{$page}' },
      items: 'value',
      paging: { type: 'offset', pageSize: 500 },
      output: ['values.0', ['Coffee', 3.5]],
    },
    getCells: {
      request: 'GET /root:/{path|path}:/workbook/worksheets/{sheet}/usedRange',
      params: {
        path: { type: 'id', example: 'Expenses.xlsx' },
        sheet: { type: 'id', default: 'Sheet1' },
      },
      sentence: 'in {path}',
      items: 'values',
      output: ['', ['Coffee', 3.5]],
    },
    updateCells: {
      request:
        "PATCH /root:/{path|path}:/workbook/worksheets/{sheet}/range(address='{range|quote}')",
      params: {
        path: { type: 'id', example: 'Expenses.xlsx' },
        sheet: { type: 'id', default: 'Sheet1' },
        range: { type: 'id', example: 'A1:B2' },
        rows: 'table',
      },
      sentence: '{range} in {path}',
      json: { values: '{rows|grid|cells}' },
    },
  },
};
