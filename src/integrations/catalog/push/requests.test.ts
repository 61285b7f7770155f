import { callOperation, createConnectorRuntime } from '../../../../test/support/connector-harness';
import { testConnection } from '../../connect-service';
import { ntfy } from './ntfy';
import { pushover } from './pushover';

async function runConnectionTest(connector, response) {
  const { runtime, service, saveConnection } = await createConnectorRuntime();
  await saveConnection(connector.id);
  service.respond = () => response;
  return testConnection(await runtime.integrations.openSession(connector));
}

test('ntfy publishes JSON to the root of the server', async () => {
  const { request } = await callOperation('ntfy.sendNotification', {
    credentials: { serverUrl: 'https://ntfy.sh', token: 'tk_1' },
    params: { topic: 'alerts', text: 'Hi', priority: 'high' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://ntfy.sh/',
    headers: { authorization: 'Bearer tk_1' },
    body: { topic: 'alerts', message: 'Hi', priority: 4 },
  });
});

test('Pushover sends the token and the user key as form fields', async () => {
  const { request } = await callOperation('pushover.sendNotification', {
    credentials: { appToken: 'app', userKey: 'user' },
    params: { text: 'Hi' },
    responses: [{ body: { status: 1 } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.pushover.net/1/messages.json',
    body: { token: 'app', user: 'user', message: 'Hi' },
  });
});

test('Gotify requests the next page from serverUrl when paging.next has another origin', async () => {
  const firstPaging = { since: 8, next: 'http://gotify:80/message?limit=100&since=8' };
  const { request, output } = await callOperation('gotify.listMessages', {
    credentials: { serverUrl: 'https://home.example/gotify' },
    responses: [
      { body: { messages: [{ id: 8 }], paging: firstPaging } },
      { body: { messages: [{ id: 7 }], paging: { since: 0 } } },
    ],
  });
  expect(request).toMatchObject({
    url: 'https://home.example/gotify/message',
    query: { since: '8' },
  });
  expect(output).toMatchObject([{ id: 8 }, { id: 7 }]);
});

test('ntfy lists a deletion with its own event type', async () => {
  const events = [
    { id: 'a1', event: 'message', topic: 'alerts', title: 'Backup', message: 'Done' },
    { id: 'b2', event: 'message_delete', topic: 'alerts', sequence_id: 'a1' },
  ];
  const { request, output } = await callOperation('ntfy.listMessages', {
    params: { topic: 'alerts' },
    responses: [{ body: events.map((event) => `${JSON.stringify(event)}\n`).join('') }],
  });
  expect(request).toMatchObject({ url: 'https://ntfy.sh/alerts/json', query: { poll: '1' } });
  expect(output).toEqual([
    { id: 'a1', type: 'message', title: 'Backup', text: 'Done' },
    { id: 'b2', type: 'message_delete', title: null, text: null },
  ]);
});

test.each([
  { body: { username: 'ada', role: 'user' }, expectedName: 'ada' },
  { body: { username: '*', role: 'anonymous' }, expectedName: undefined },
])(
  'the account name of the ntfy role $body.role is $expectedName',
  async ({ body, expectedName }) => {
    expect(await runConnectionTest(ntfy, { body })).toBe(expectedName);
  },
);

test('Pushover sends retry and expire with the emergency priority, and returns the receipt', async () => {
  const { request, output } = await callOperation('pushover.sendNotification', {
    params: { priority: 'urgent' },
    responses: [{ body: { status: 1, request: 'request-1', receipt: 'receipt1' } }],
  });
  expect(request.body).toMatchObject({ priority: '2', retry: '60', expire: '3600' });
  expect(output).toEqual({ receiptId: 'receipt1' });
});

test('Pushover treats an invalid user key in status 400 as unauthorized', async () => {
  const body = { status: 0, user: 'invalid', errors: ['Unknown user'] };
  await expect(runConnectionTest(pushover, { status: 400, body })).rejects.toMatchObject({
    kind: 'unauthorized',
  });
});

test('Pushbullet creates a note push with the Access-Token header', async () => {
  const { request, output } = await callOperation('pushbullet.sendNotification', {
    credentials: { accessToken: 'abc' },
    params: { text: 'Done', title: 'Backup' },
    responses: [{ body: { iden: 'push1', active: true } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.pushbullet.com/v2/pushes',
    headers: { 'access-token': 'abc' },
    body: { type: 'note', title: 'Backup', body: 'Done' },
  });
  expect(output).toEqual({ messageId: 'push1' });
});
