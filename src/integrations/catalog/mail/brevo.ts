import type { Connector } from '../../connector-schema';
import { EMAIL_ADDRESS, SENDER, SEND_EMAIL, EMAIL_OBJECTS } from './shared';

export const brevo: Connector = {
  id: 'brevo',
  name: 'Brevo',
  icon: 'brevo',
  keywords: 'sendinblue',
  docsUrl: 'https://developers.brevo.com/reference',
  credentialsUrl: 'https://app.brevo.com/settings/keys/api',
  baseUrl: 'https://api.brevo.com/v3',
  fields: { apiKey: 'secret', from: SENDER },
  auth: { type: 'header', headers: { 'api-key': '{apiKey}' } },
  test: { request: 'GET /account', account: 'email' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /smtp/email',
      json: {
        sender: { email: '{from}' },
        to: EMAIL_OBJECTS,
        subject: '{subject}',
        textContent: '{text}',
      },
      output: { messageId: ['messageId', '2027@example.com'] },
    },
    createContact: {
      request: 'POST /contacts',
      params: { email: EMAIL_ADDRESS, listId: 'integer?' },
      sentence: '{email}',
      json: { email: '{email}', listIds: ['{listId}'] },
      output: { id: ['id', '21'] },
    },
    listContacts: {
      request: 'GET /contacts',
      query: { limit: 100, offset: '{$page}' },
      items: 'contacts',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', '21'], email: ['email', 'ada@example.com'] },
    },
    listTemplates: {
      request: 'GET /smtp/templates',
      query: { limit: 50, offset: '{$page}' },
      items: 'templates',
      paging: { type: 'offset', pageSize: 50 },
      output: { id: ['id', '5'], name: ['name', 'Welcome'] },
    },
  },
};
