import type { Connector, Operation } from '../../connector-schema';
import { defineGoogleAuth, GOOGLE_CREDENTIALS_URL } from '../oauth-providers';

const VALUES_PATH = '/spreadsheets/{spreadsheetId|after:/d/|before:/}/values/{range}';
/** RAW keeps text that starts with `=` from becoming a formula. */
const WRITE_QUERY = { valueInputOption: 'RAW' };
const RANGE_PARAMS: Operation['params'] = {
  spreadsheetId: 'id',
  range: { type: 'id', example: 'Sheet1!A1:C10' },
};

export const googleSheets: Connector = {
  id: 'googleSheets',
  name: 'Google Sheets',
  icon: 'googlesheets',
  docsUrl: 'https://developers.google.com/workspace/sheets/api/reference/rest',
  credentialsUrl: GOOGLE_CREDENTIALS_URL,
  baseUrl: 'https://sheets.googleapis.com/v4',
  fields: { spreadsheetId: 'text' },
  auth: { ...defineGoogleAuth('spreadsheets'), acceptsServiceAccount: true },
  test: {
    request: 'GET /spreadsheets/{spreadsheetId|after:/d/|before:/}?fields=properties.title',
    account: 'properties.title',
  },
  operations: {
    addRow: {
      request: `POST ${VALUES_PATH}:append`,
      params: {
        values: 'list',
        spreadsheetId: 'id',
        range: { type: 'id', label: 'sheet', default: 'A1', example: 'Sheet1' },
      },
      query: { ...WRITE_QUERY, insertDataOption: 'INSERT_ROWS' },
      json: { values: ['{values}'] },
      output: { range: ['updates.updatedRange', 'Sheet1!A7:C7'] },
    },
    getCells: {
      request: `GET ${VALUES_PATH}`,
      params: RANGE_PARAMS,
      sentence: '{range}',
      query: { valueRenderOption: 'UNFORMATTED_VALUE', dateTimeRenderOption: 'FORMATTED_STRING' },
      items: 'values',
      output: ['', ['Coffee', 3.5]],
    },
    updateCells: {
      request: `PUT ${VALUES_PATH}`,
      params: { ...RANGE_PARAMS, rows: 'table' },
      sentence: '{range}',
      query: WRITE_QUERY,
      json: { values: '{rows|grid}' },
      output: { cellCount: ['updatedCells', 6] },
    },
    clearCells: {
      request: `POST ${VALUES_PATH}:clear`,
      params: RANGE_PARAMS,
      sentence: '{range}',
      json: {},
    },
    createSpreadsheet: {
      request: 'POST /spreadsheets',
      params: { title: 'text' },
      sentence: '{title}',
      json: { properties: { title: '{title}' } },
      output: {
        id: ['spreadsheetId', '1qpyC0XzvTcKT6EISywvqESX3A0MwQoFDE8p'],
        url: [
          'spreadsheetUrl',
          'https://docs.google.com/spreadsheets/d/1qpyC0XzvTcKT6EISywvqESX3A0MwQoFDE8p',
        ],
      },
    },
  },
};
