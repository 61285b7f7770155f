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

test('Telegram uploads a photo with its caption', async () => {
  const { request, output } = await callOperation('telegram.sendPhoto', {
    credentials: { token: '42:abc' },
    params: { chatId: '-100', caption: 'Garden' },
    responses: [{ body: { ok: true, result: { message_id: 8 } } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.telegram.org/bot42:abc/sendPhoto',
    body: { chat_id: '-100', caption: 'Garden', photo: { fileName: 'sample.txt' } },
  });
  expect(output).toEqual({ messageId: 8 });
});

test('Telegram lists the messages of its updates', async () => {
  const message = { message_id: 3, from: { first_name: 'Ada' }, chat: { id: -100 }, text: 'Hi' };
  const { request, output } = await callOperation('telegram.listMessages', {
    params: { firstUpdateId: 501 },
    responses: [{ body: { ok: true, result: [{ update_id: 501, message }] } }],
  });
  expect(request.query).toEqual({ offset: '501', allowed_updates: '["message"]' });
  expect(output).toEqual([{ updateId: 501, chatId: '-100', sender: 'Ada', text: 'Hi' }]);
});

test('Slack follows next_cursor until it is empty', async () => {
  const createPage = (ts, nextCursor) => ({
    body: {
      ok: true,
      messages: [{ type: 'message', ts, user: 'U1', text: 'Hi' }],
      response_metadata: { next_cursor: nextCursor },
    },
  });
  const { request, output } = await callOperation('slack.listMessages', {
    params: { channelId: 'C1' },
    responses: [createPage('2.1', 'cursor-2'), createPage('1.1', '')],
  });
  expect(request).toMatchObject({
    url: 'https://slack.com/api/conversations.history',
    query: { channel: 'C1', cursor: 'cursor-2' },
  });
  expect(output).toEqual([
    { id: '2.1', userId: 'U1', text: 'Hi' },
    { id: '1.1', userId: 'U1', text: 'Hi' },
  ]);
});

test('Discord requests older messages before the last id of a page', async () => {
  const timestamp = '2027-01-11T09:00:00+00:00';
  const messages = ['9', '8'].map((id) => ({
    id,
    author: { username: 'ada' },
    content: 'Hi',
    timestamp,
  }));
  const { request, output } = await callOperation('discord.listMessages', {
    params: { channelId: '42' },
    responses: [{ body: messages }, { body: [] }],
  });
  expect(request).toMatchObject({
    url: 'https://discord.com/api/v10/channels/42/messages',
    query: { before: '8' },
  });
  expect(output[1]).toEqual({ id: '8', sender: 'ada', text: 'Hi', sentAt: timestamp });
});

test('WhatsApp uploads a document and sends its media id', async () => {
  const { requests, output } = await callOperation('whatsapp.sendFile', {
    credentials: { phoneNumberId: '106', apiVersion: 'v24.0' },
    responses: [{ body: { id: '77' } }, { body: { messages: [{ id: 'wamid.1' }] } }],
  });
  expect(requests).toMatchObject([
    {
      url: 'https://graph.facebook.com/v24.0/106/media',
      body: { messaging_product: 'whatsapp', type: 'text/plain', file: { text: 'Sample' } },
    },
    { body: { type: 'document', document: { id: '77', filename: 'sample.txt' } } },
  ]);
  expect(output).toEqual({ messageId: 'wamid.1' });
});

test('Microsoft Teams follows @odata.nextLink through the chats', async () => {
  const nextLink = 'https://graph.microsoft.com/v1.0/me/chats?$skiptoken=abc';
  const { request, output } = await callOperation('microsoftTeams.listChats', {
    responses: [
      { body: { value: [{ id: '19:a', topic: 'Planning' }], '@odata.nextLink': nextLink } },
      { body: { value: [{ id: '19:b', topic: null }] } },
    ],
  });
  expect(request.query).toEqual({ $skiptoken: 'abc' });
  expect(output).toEqual([
    { id: '19:a', topic: 'Planning' },
    { id: '19:b', topic: null },
  ]);
});

test('Twilio resolves the relative next_page_uri against its host', async () => {
  const path = '/2010-04-01/Accounts/AC1/Messages.json';
  const message = { sid: 'SM1', from: '+15555550101', to: '+15555550100', body: 'Hi' };
  const { request, output } = await callOperation('twilio.listMessages', {
    credentials: { accountId: 'AC1' },
    responses: [
      { body: { messages: [message], next_page_uri: `${path}?PageToken=PA1` } },
      { body: { messages: [], next_page_uri: null } },
    ],
  });
  expect(request).toMatchObject({
    url: `https://api.twilio.com${path}`,
    query: { PageToken: 'PA1' },
  });
  expect(output).toEqual([{ id: 'SM1', from: '+15555550101', to: '+15555550100', text: 'Hi' }]);
});

test('Viber keeps every digit of a 64-bit message token', async () => {
  const body = '{"status":0,"status_message":"ok","message_token":5098034272017990493}';
  const { output } = await callOperation('viber.sendMessage', { responses: [{ body }] });
  expect(output).toEqual({ messageId: '5098034272017990493' });
});

test('Vonage sends a Unicode SMS to a number without its plus sign', async () => {
  const { request, output } = await callOperation('vonage.sendSms', {
    credentials: { apiKey: 'key', apiSecret: 'secret', sender: 'Home' },
    params: { phoneNumber: '+15555550101', text: 'Привіт' },
    responses: [{ body: { messages: [{ status: '0', 'message-id': '0A1' }] } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://rest.nexmo.com/sms/json',
    headers: { authorization: `Basic ${btoa('key:secret')}` },
    body: { from: 'Home', to: '15555550101', text: 'Привіт', type: 'unicode' },
  });
  expect(output).toEqual({ messageId: '0A1' });
});

test('Vonage fails on a message status other than 0', async () => {
  const responses = [{ body: { messages: [{ status: '9', 'error-text': 'Quota exceeded' }] } }];
  await expect(callOperation('vonage.sendSms', { responses })).rejects.toThrow('Quota exceeded');
});

test('Zulip reads the address of an upload from url', async () => {
  const responses = [{ body: { result: 'success', url: '/user_uploads/1/sample.txt' } }];
  const { output } = await callOperation('zulip.uploadFile', { responses });
  expect(output).toEqual({ url: '/user_uploads/1/sample.txt' });
});

test('Zulip reads the address of an upload from uri on a server before 9.0', async () => {
  const responses = [{ body: { result: 'success', uri: '/user_uploads/1/sample.txt' } }];
  const { output } = await callOperation('zulip.uploadFile', { responses });
  expect(output).toEqual({ url: '/user_uploads/1/sample.txt' });
});

test('Vonage fails when a later part of a long SMS fails', async () => {
  const messages = [{ status: '0' }, { status: '9', 'error-text': 'Quota exceeded' }];
  await expect(
    callOperation('vonage.sendSms', { responses: [{ body: { messages } }] }),
  ).rejects.toThrow('Quota exceeded');
});

test('Nextcloud Talk returns no messages for the status 304 of an empty room', async () => {
  const responses = [{ status: 304 }];
  expect((await callOperation('nextcloudTalk.listMessages', { responses })).output).toEqual([]);
});
