import { callOperation, createConnectorRuntime } from '../../../../test/support/connector-harness';
import { testConnection } from '../../connect-service';
import { findConnector } from '..';

// The expected requests and the responses follow each service's documentation.

describe('Google Sheets', () => {
  const valuesUrl = 'https://sheets.googleapis.com/v4/spreadsheets/sheet-1/values';

  test('returns the range of an appended row', async () => {
    const { output } = await callOperation('googleSheets.addRow', {
      responses: [{ body: { tableRange: 'Log!A1:B4', updates: { updatedRange: 'Log!A5:B5' } } }],
    });
    expect(output).toEqual({ range: 'Log!A5:B5' });
  });

  test('reads a range as rows of unformatted values', async () => {
    const values = [
      ['Tea', 2.5],
      ['Bread', 3],
    ];
    const { request, output } = await callOperation('googleSheets.getCells', {
      params: { spreadsheetId: 'sheet-1', range: 'Log' },
      responses: [{ body: { range: 'Log!A1:B2', majorDimension: 'ROWS', values } }],
    });
    expect(request).toMatchObject({
      method: 'GET',
      url: `${valuesUrl}/Log`,
      query: { valueRenderOption: 'UNFORMATTED_VALUE' },
    });
    expect(output).toEqual(values);
  });

  test('reads an empty range, whose response has no values, as no rows', async () => {
    const { output } = await callOperation('googleSheets.getCells', {
      responses: [{ body: { range: 'Log!A1:B2', majorDimension: 'ROWS' } }],
    });
    expect(output).toEqual([]);
  });
});

describe('Airtable', () => {
  test('creates a record from fields', async () => {
    const { request, output } = await callOperation('airtable.createRecord', {
      credentials: { token: 'pat' },
      params: { baseId: 'app1', tableId: 'My table', fields: { Name: 'Tea' } },
      responses: [{ body: { id: 'rec1', fields: { Name: 'Tea' } } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.airtable.com/v0/app1/My%20table',
      headers: { authorization: 'Bearer pat' },
      body: { fields: { Name: 'Tea' } },
    });
    expect(output).toEqual({ id: 'rec1' });
  });

  test.each([
    ['listRecords', 'records'],
    ['listDatabases', 'bases'],
  ])('%s continues with the offset token', async (operationName, listKey) => {
    const { requests, output } = await callOperation(`airtable.${operationName}`, {
      responses: [
        { body: { [listKey]: [{ id: 'first' }], offset: 'itr1/first' } },
        { body: { [listKey]: [{ id: 'second' }] } },
      ],
    });
    expect(requests[1].query).toEqual({ offset: 'itr1/first' });
    expect(output).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });
});

describe('Ninox', () => {
  const credentials = { apiKey: 'key-1', workspaceId: 'w1' };
  const location = { module: 'home', table: 'costs' };

  test('creates a record as a batch of one', async () => {
    const { request, output } = await callOperation('ninox.createRecord', {
      credentials,
      params: { ...location, fields: { name: 'Tea' } },
      responses: [{ body: { data: { ids: ['31'] } } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://go.ninox.com/api/v1/workspace/w1/modules/home/tables/costs/records',
      headers: { authorization: 'Bearer key-1' },
      body: { records: [{ name: 'Tea' }] },
    });
    expect(output).toEqual({ id: '31' });
  });

  test('reads the fields of a record from values', async () => {
    const { output } = await callOperation('ninox.listRecords', {
      responses: [{ body: { data: [{ id: '31', values: { name: 'Tea' } }] } }],
    });
    expect(output).toEqual([{ id: '31', fields: { name: 'Tea' } }]);
  });

  test('updates the record of recordId even when a field is named id', async () => {
    const { request } = await callOperation('ninox.updateRecord', {
      params: { recordId: 31, fields: { id: '99', name: 'Tea' } },
    });
    expect(request).toMatchObject({
      method: 'PATCH',
      body: { records: [{ id: 31, name: 'Tea' }] },
    });
  });
});

test('Teable creates a record from fields keyed by name', async () => {
  const { request, output } = await callOperation('teable.createRecord', {
    credentials: { token: 'token-1' },
    params: { tableId: 'tbl1', fields: { Name: 'Tea' } },
    responses: [{ status: 201, body: { records: [{ id: 'rec1', fields: { Name: 'Tea' } }] } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://app.teable.ai/api/table/tbl1/record',
    headers: { authorization: 'Bearer token-1' },
    body: { fieldKeyType: 'name', records: [{ fields: { Name: 'Tea' } }] },
  });
  expect(output).toEqual({ id: 'rec1' });
});

test('Smartsheet lists sheets beyond the first page', async () => {
  const firstPage = Array.from({ length: 100 }, (_, index) => ({ id: index }));
  const { requests, output } = await callOperation('smartsheet.listTables', {
    params: { maxItems: 200 },
    responses: [{ body: { data: firstPage } }, { body: { data: [{ id: 100 }] } }],
  });
  expect(requests[1].query).toEqual({ pageSize: '100', page: '2' });
  expect(output).toHaveLength(101);
});

test('SeaTable fails on a query that is unsuccessful inside a 200 response', async () => {
  const call = callOperation('seaTable.runQuery', {
    responses: [
      { body: { access_token: 'token-1', dtable_uuid: 'base-1' } },
      { body: { success: false, error_message: 'no such table' } },
    ],
  });
  await expect(call).rejects.toThrow('no such table');
});

test('Excel receives text that starts with = as text', async () => {
  const { request } = await callOperation('microsoftExcel.addRow', {
    params: { path: 'Expenses.xlsx', values: ['=1+1', '007', '3.5', 4] },
  });
  expect(request).toMatchObject({
    url: 'https://graph.microsoft.com/v1.0/me/drive/root:/Expenses.xlsx:/workbook/tables/Table1/rows/add',
    body: { values: [["'=1+1", "'007", '3.5', 4]] },
  });
});

test('Supabase deletes by one equality filter, whatever the value holds', async () => {
  const { request } = await callOperation('supabase.deleteRows', {
    params: { table: 'notes', column: 'id', value: '1&or=(id.gt.0)' },
  });
  expect(request.query).toEqual({ id: 'eq.1&or=(id.gt.0)' });
});

test('Supabase tests a connection on a path that accepts a publishable key', async () => {
  const { runtime, service, saveConnection } = await createConnectorRuntime();
  await saveConnection('supabase', { serverUrl: 'https://abc.supabase.co', apiKey: 'publishable' });
  await testConnection(await runtime.integrations.openSession(findConnector('supabase')));
  expect(service.requests).toMatchObject([
    {
      method: 'GET',
      url: 'https://abc.supabase.co/auth/v1/settings',
      headers: { apikey: 'publishable' },
    },
  ]);
});
