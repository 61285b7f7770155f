import type { Connector } from '../../connector-schema';
import { EMAIL_ADDRESS, SENDER, SEND_EMAIL, EMAIL_OBJECTS } from './shared';

export const sendGrid: Connector = {
  id: 'sendGrid',
  name: 'SendGrid',
  color: '#1A66C9',
  docsUrl: 'https://www.twilio.com/docs/sendgrid/api-reference',
  credentialsUrl: 'https://app.sendgrid.com/settings/api_keys',
  baseUrl: 'https://api.sendgrid.com/v3',
  fields: { apiKey: 'secret', from: SENDER },
  auth: { type: 'bearer', token: '{apiKey}' },
  test: { request: 'GET /scopes' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /mail/send',
      json: {
        personalizations: [{ to: EMAIL_OBJECTS }],
        from: { email: '{from}' },
        subject: '{subject}',
        content: [{ type: 'text/plain', value: '{text}' }],
      },
      output: { messageId: ['$headers.x-message-id', 'W0f3'] },
    },
    addContact: {
      request: 'PUT /marketing/contacts',
      params: { email: EMAIL_ADDRESS, firstName: 'text?', listId: 'id?' },
      sentence: '{email}',
      json: { list_ids: ['{listId}'], contacts: [{ email: '{email}', first_name: '{firstName}' }] },
    },
    listLists: {
      request: 'GET /marketing/lists',
      items: 'result',
      paging: { type: 'url', next: '_metadata.next' },
      output: { id: ['id', 'ca7a3796'], name: ['name', 'Newsletter'] },
    },
    listTemplates: {
      request: 'GET /templates',
      query: { generations: 'dynamic', page_size: 200 },
      items: 'result',
      paging: { type: 'url', next: '_metadata.next' },
      output: { id: ['id', 'd-123'], name: ['name', 'Welcome'] },
    },
  },
};
