import { callOperation } from '../../../../test/support/connector-harness';

test('Discord posts as a bot and suppresses @everyone', async () => {
  const { request, output } = await callOperation('discord.sendMessage', {
    credentials: { token: 'abc' },
    params: { channelId: '42', text: '@everyone Hi' },
    responses: [{ body: { id: '7' } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://discord.com/api/v10/channels/42/messages',
    headers: { authorization: 'Bot abc' },
    body: { content: '@everyone Hi', allowed_mentions: { parse: ['users'] } },
  });
  expect(output).toEqual({ messageId: '7' });
});

test('WhatsApp sends a text message from the phone number id', async () => {
  const { request } = await callOperation('whatsapp.sendMessage', {
    credentials: { token: 'abc', phoneNumberId: '106', apiVersion: 'v24.0' },
    params: { phoneNumber: '+15555550100', text: 'Hi' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://graph.facebook.com/v24.0/106/messages',
    headers: { authorization: 'Bearer abc' },
    body: { messaging_product: 'whatsapp', to: '+15555550100', type: 'text', text: { body: 'Hi' } },
  });
});

test('Microsoft Teams posts an item body to a channel', async () => {
  const { request } = await callOperation('microsoftTeams.createPost', {
    params: { teamId: 't', channelId: 'c', text: 'Hi' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://graph.microsoft.com/v1.0/teams/t/channels/c/messages',
    body: { body: { content: 'Hi' } },
  });
});

test('Twilio sends an SMS as a form with Basic credentials', async () => {
  const { request } = await callOperation('twilio.sendSms', {
    credentials: { accountId: 'AC1', token: 'abc', ownNumber: '+15555550100' },
    params: { phoneNumber: '+15555550101', text: 'Hi' },
  });
  expect(request).toMatchObject({
    url: 'https://api.twilio.com/2010-04-01/Accounts/AC1/Messages.json',
    headers: { authorization: `Basic ${btoa('AC1:abc')}` },
    body: { From: '+15555550100', To: '+15555550101', Body: 'Hi' },
  });
});

test('Twilio reads a spoken text as text, not as TwiML', async () => {
  const { request } = await callOperation('twilio.startCall', {
    params: { text: '<Dial>1</Dial>' },
  });
  expect(request.body.Twiml).toBe('<Response><Say>&lt;Dial&gt;1&lt;/Dial&gt;</Say></Response>');
});

test('Bluesky posts to the repository of the session', async () => {
  const { request } = await callOperation('bluesky.createPost', { params: { text: 'Hi' } });
  expect(request.body).toMatchObject({
    repo: 'did:plc:abc',
    record: { $type: 'app.bsky.feed.post', text: 'Hi', createdAt: expect.stringMatching(/^2027-/) },
  });
});

test('VK fails on an error inside status 200', async () => {
  const responses = [{ body: { error: { error_code: 901, error_msg: 'No permission' } } }];
  await expect(callOperation('vk.sendMessage', { responses })).rejects.toThrow('No permission');
});

test('LINE pushes a list of message objects', async () => {
  const { request, output } = await callOperation('line.sendMessage', {
    credentials: { token: 'abc' },
    params: { userId: 'U1', text: 'Hi' },
    responses: [{ body: { sentMessages: [{ id: '461' }] } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.line.me/v2/bot/message/push',
    headers: { authorization: 'Bearer abc' },
    body: { to: 'U1', messages: [{ type: 'text', text: 'Hi' }] },
  });
  expect(output).toEqual({ messageId: '461' });
});

test('Mastodon posts a status without an empty media list', async () => {
  const { request } = await callOperation('mastodon.createPost', {
    credentials: { serverUrl: 'https://social.example' },
    params: { text: 'Hi', visibility: 'unlisted' },
  });
  expect(request).toMatchObject({ method: 'POST', url: 'https://social.example/api/v1/statuses' });
  expect(request.body).toEqual({ status: 'Hi', visibility: 'unlisted' });
});

test('MAX sends to the current API host by default', async () => {
  const { request } = await callOperation('maxMessenger.sendMessage', {
    credentials: { token: 'abc' },
    params: { chatId: '42', text: 'Hi' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://platform-api2.max.ru/messages',
    query: { chat_id: '42' },
    headers: { authorization: 'abc' },
    body: { text: 'Hi' },
  });
});

test('Nextcloud Talk lists messages without marking them or their notifications as read', async () => {
  const { request } = await callOperation('nextcloudTalk.listMessages');
  expect(request.query).toEqual({
    lookIntoFuture: '0',
    setReadMarker: '0',
    markNotificationsAsRead: '0',
  });
});
