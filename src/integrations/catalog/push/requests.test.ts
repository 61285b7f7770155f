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
