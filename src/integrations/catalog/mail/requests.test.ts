import { callOperation } from '../../../../test/support/connector-harness';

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
