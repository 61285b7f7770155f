import { callOperation } from '../../../../test/support/connector-harness';
import { buildRequest } from '../../requests/build-request';
import { zohoMail } from './zoho-mail';

const params = { to: ['ada@example.com'], subject: 'Invoice', text: 'Hello' };
const credentials = { apiKey: 'key', from: 'me@example.com' };

test('Gmail sends a Base64url MIME message', async () => {
  const { request } = await callOperation('gmail.sendEmail', { params });
  expect(request.url).toBe('https://gmail.googleapis.com/gmail/v1/users/me/messages/send');
  expect(Buffer.from(request.body.raw, 'base64url').toString()).toMatch(
    /^To: ada@example\.com\r$/m,
  );
});

test('Outlook sends a message without an empty attachment', async () => {
  const { request } = await callOperation('outlookMail.sendEmail', { params });
  expect(request.body).toEqual({
    message: {
      subject: 'Invoice',
      body: { contentType: 'Text', content: 'Hello' },
      toRecipients: [{ emailAddress: { address: 'ada@example.com' } }],
    },
  });
});

test('SendGrid sends one personalization', async () => {
  const { request } = await callOperation('sendGrid.sendEmail', { params, credentials });
  expect(request).toMatchObject({
    url: 'https://api.sendgrid.com/v3/mail/send',
    headers: { authorization: 'Bearer key' },
    body: {
      personalizations: [{ to: [{ email: 'ada@example.com' }] }],
      from: { email: 'me@example.com' },
      content: [{ type: 'text/plain', value: 'Hello' }],
    },
  });
});

test('Mailgun posts form fields as the user api', async () => {
  const { request } = await callOperation('mailgun.sendEmail', {
    params,
    credentials: { ...credentials, domain: 'example.com', host: 'api.eu.mailgun.net' },
  });
  expect(request).toMatchObject({
    url: 'https://api.eu.mailgun.net/v3/example.com/messages',
    headers: { authorization: `Basic ${btoa('api:key')}` },
    body: { from: 'me@example.com', to: 'ada@example.com', text: 'Hello' },
  });
});

test('Mailchimp adds a member as pending by default', async () => {
  const { request } = await callOperation('mailchimp.addSubscriber', {
    params: { email: 'ada@example.com', listId: 'a1' },
    credentials: { apiKey: 'key-us6', region: 'us6' },
  });
  expect(request).toMatchObject({
    url: 'https://us6.api.mailchimp.com/3.0/lists/a1/members',
    body: { email_address: 'ada@example.com', status: 'pending' },
  });
});

test('Unisender removes a subscriber from a list without marking it as unsubscribed', async () => {
  const { request } = await callOperation('unisender.deleteSubscriber', {
    params: { email: 'ada@example.com', listId: '134' },
  });
  expect(request).toMatchObject({
    url: 'https://api.unisender.com/en/api/exclude',
    body: { contact_type: 'email', contact: 'ada@example.com', list_ids: '134' },
  });
});

test('Gmail reads the subject and the sender from the header list', async () => {
  const headers = [
    { name: 'From', value: 'ada@example.com' },
    { name: 'Subject', value: 'Invoice' },
  ];
  const { request, output } = await callOperation('gmail.getEmail', {
    params: { messageId: '18d' },
    responses: [{ body: { id: '18d', snippet: 'Hello', payload: { headers } } }],
  });
  expect(request).toMatchObject({
    method: 'GET',
    url: 'https://gmail.googleapis.com/gmail/v1/users/me/messages/18d',
    query: { format: 'metadata' },
    headers: { authorization: 'Bearer access-token' },
  });
  expect(output).toEqual({ subject: 'Invoice', from: 'ada@example.com', preview: 'Hello' });
});

test('Gmail returns an empty list when the response has no messages field', async () => {
  const responses = [{ body: { resultSizeEstimate: 0 } }];
  expect((await callOperation('gmail.searchEmails', { responses })).output).toEqual([]);
});

test('Outlook lists the messages of a well-known mail folder', async () => {
  const from = { emailAddress: { name: 'Ada', address: 'ada@example.com' } };
  const message = { id: 'AA1', subject: 'Invoice', from, bodyPreview: 'Hello', isRead: true };
  const { request, output } = await callOperation('outlookMail.listEmails', {
    responses: [{ body: { value: [message] } }],
  });
  expect(request.url).toBe('https://graph.microsoft.com/v1.0/me/mailFolders/inbox/messages');
  expect(output).toEqual([
    { id: 'AA1', subject: 'Invoice', from: 'ada@example.com', preview: 'Hello', isRead: true },
  ]);
});

test('Amazon SES posts NextToken to list the next page of identities', async () => {
  const EmailIdentities = [{ IdentityName: 'example.com', SendingEnabled: true }];
  const { request, output } = await callOperation('amazonSes.listDomains', {
    responses: [{ body: { EmailIdentities, NextToken: 'token-2' } }, { body: {} }],
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://email.us-east-1.amazonaws.com/v2/email/list-identities',
    body: { NextToken: 'token-2' },
  });
  expect(output).toEqual([{ name: 'example.com', canSend: true }]);
});

test('Resend requests the emails after the last id while has_more is true', async () => {
  const { requests } = await callOperation('resend.listEmails', {
    responses: [
      { body: { has_more: true, data: [{ id: 'a' }, { id: 'b' }] } },
      { body: { has_more: false, data: [{ id: 'c' }] } },
    ],
  });
  expect(requests.map(({ query }) => query.after)).toEqual([undefined, 'b']);
});

test('SendGrid follows _metadata.next', async () => {
  const next = 'https://api.sendgrid.com/v3/marketing/lists?page_token=abc';
  const { request } = await callOperation('sendGrid.listLists', {
    responses: [{ body: { result: [{ id: 'a' }], _metadata: { next } } }, { body: { result: [] } }],
  });
  expect(request.query).toEqual({ page_token: 'abc' });
});

test.each([
  { actionType: 'brevo.listTemplates', field: 'templates', size: 50, query: { offset: '50' } },
  { actionType: 'mailchimp.listLists', field: 'lists', size: 100, query: { offset: '100' } },
  { actionType: 'mailerSend.listDomains', field: 'data', size: 100, query: { page: '2' } },
])(
  '$actionType requests another page after a full one',
  async ({ actionType, field, size, query }) => {
    const rows = Array.from({ length: size }, (_, id) => ({ id }));
    const { request } = await callOperation(actionType, {
      params: { maxItems: 200 },
      responses: [{ body: { [field]: rows } }],
    });
    expect(request.query).toMatchObject(query);
  },
);

test('SendPulse requests another page of lists after a full one', async () => {
  const lists = Array.from({ length: 100 }, (_, id) => ({ id }));
  const { request } = await callOperation('sendPulse.listLists', {
    params: { maxItems: 200 },
    responses: [{ body: { access_token: 'abc', expires_in: 3600 } }, { body: lists }],
  });
  expect(request.query).toEqual({ limit: '100', offset: '100' });
});

test('SendPulse keeps line breaks and escapes markup in the HTML part', async () => {
  const { request } = await callOperation('sendPulse.sendEmail', {
    params: { text: 'a < b\r\nc\nd' },
  });
  expect(atob(request.body.email.html)).toBe('a &lt; b<br>c<br>d');
});

describe('Zoho Mail', () => {
  // The stand-in parses JSON bodies, which would round the id.
  test('sends a message id above 2^53 as an exact JSON number', () => {
    const scope = {
      timeZone: 'UTC',
      values: { domain: 'zoho.com', accountId: '1', messageId: '1709876190693100009' },
    };
    const { request } = buildRequest({
      connector: zohoMail,
      template: zohoMail.operations.clearUnread,
      connectionScope: scope,
      scope,
    });
    expect(request.body.text).toBe('{"mode":"markAsRead","messageId":[1709876190693100009]}');
  });

  test('refuses a message id that is not an integer', async () => {
    await expect(
      callOperation('zohoMail.clearUnread', { params: { messageId: '1,2' } }),
    ).rejects.toThrow('cannot be used as an ID');
  });
});
