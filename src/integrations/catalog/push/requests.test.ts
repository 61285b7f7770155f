import { callOperation } from '../../../../test/support/connector-harness';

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
