import { callOperation, createConnectorRuntime } from '../../../../test/support/connector-harness';
import { testConnection } from '../../connect-service';
import { findConnector } from '..';

test('Airtable creates a record from fields', async () => {
  const { request } = await callOperation('airtable.createRecord', {
    credentials: { token: 'pat' },
    params: { baseId: 'app1', tableId: 'My table', fields: { Name: 'Tea' } },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.airtable.com/v0/app1/My%20table',
    headers: { authorization: 'Bearer pat' },
    body: { fields: { Name: 'Tea' } },
  });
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
