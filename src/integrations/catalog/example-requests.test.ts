import { callOperation } from '../../../test/support/connector-harness';

// Requests and responses as the Bot API, the Slack Web API and the Sheets API reference give them.

test('Telegram sends a message', async () => {
  const { request, output } = await callOperation('telegram.sendMessage', {
    credentials: { token: '123456:ABC-DEF' },
    params: { chatId: '@news', text: '<b>Hi</b>', format: 'html' },
    responses: [{ body: { ok: true, result: { message_id: 7, chat: { id: -100 } } } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.telegram.org/bot123456:ABC-DEF/sendMessage',
    body: { chat_id: '@news', text: '<b>Hi</b>', parse_mode: 'HTML' },
  });
  expect(output).toEqual({ messageId: 7 });
});

test('Telegram uploads a document', async () => {
  const { request } = await callOperation('telegram.sendFile', { params: { chatId: '42' } });
  expect(request).toMatchObject({
    url: expect.stringMatching(/\/sendDocument$/),
    body: { chat_id: '42', document: { fileName: 'sample.txt', text: 'Sample' } },
  });
});

test('Slack posts a message in which control characters are escaped', async () => {
  const { request, output } = await callOperation('slack.sendMessage', {
    credentials: { token: 'xoxb-1' },
    params: { channel: 'C1', text: '<!channel> & co' },
    responses: [{ body: { ok: true, channel: 'C1', ts: '1503435956.000247' } }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://slack.com/api/chat.postMessage',
    headers: { authorization: 'Bearer xoxb-1' },
    body: { channel: 'C1', text: '&lt;!channel&gt; &amp; co' },
  });
  expect(output).toEqual({ messageId: '1503435956.000247', channelId: 'C1' });
});

test('Google Sheets appends raw values to the spreadsheet of a pasted link', async () => {
  const { request } = await callOperation('googleSheets.addRow', {
    params: {
      spreadsheetId: 'https://docs.google.com/spreadsheets/d/1Bxi/edit#gid=0',
      range: 'Sheet1',
      values: ['=1+1', 2],
    },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://sheets.googleapis.com/v4/spreadsheets/1Bxi/values/Sheet1:append',
    query: { valueInputOption: 'RAW' },
    headers: { authorization: 'Bearer access-token' },
    body: { values: [['=1+1', 2]] },
  });
});
