import type { Connector, Paging } from '../../connector-schema';
import { EMAIL_ADDRESS, SENDER, EMAIL_PARAMS, SEND_EMAIL } from './shared';

const PAGING: Paging = { type: 'url', next: 'paging.next', endsWithEmptyPage: true };

export const mailgun: Connector = {
  id: 'mailgun',
  name: 'Mailgun',
  icon: 'mailgun',
  docsUrl: 'https://documentation.mailgun.com/docs/mailgun/api-reference',
  credentialsUrl: 'https://app.mailgun.com/settings/api_security',
  baseUrl: 'https://{host}',
  fields: {
    apiKey: 'secret',
    domain: 'text',
    from: SENDER,
    host: { type: 'host', options: ['api.mailgun.net', 'api.eu.mailgun.net'] },
  },
  auth: { type: 'basic', username: 'api', password: '{apiKey}' },
  test: { request: 'GET /v4/domains/{domain}', account: 'domain.name' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /v3/{domain}/messages',
      params: { ...EMAIL_PARAMS, attachment: 'file?' },
      multipart: {
        from: '{from}',
        to: '{to|join}',
        subject: '{subject}',
        text: '{text}',
        attachment: '{attachment}',
      },
      output: { messageId: ['id', '2027@example.com'] },
    },
    listEvents: {
      request: 'GET /v3/{domain}/events',
      items: 'items',
      paging: PAGING,
      output: { type: ['event', 'delivered'], to: ['recipient', 'ada@example.com'] },
    },
    listBounces: {
      request: 'GET /v3/{domain}/bounces',
      items: 'items',
      paging: PAGING,
      output: { email: ['address', 'ada@example.com'], reason: ['error', 'No such mailbox'] },
    },
    addSubscriber: {
      request: 'POST /v3/lists/{listId}/members',
      params: {
        email: EMAIL_ADDRESS,
        listId: { type: 'id', example: 'news@example.com' },
        name: 'text?',
      },
      sentence: '{email}',
      form: { address: '{email}', name: '{name}' },
    },
  },
};
