import type { Connector } from '../../connector-schema';
import { SENDER, SEND_EMAIL, EMAIL_OBJECTS } from './shared';

export const mailerSend: Connector = {
  id: 'mailerSend',
  name: 'MailerSend',
  color: '#4338CA',
  docsUrl: 'https://developers.mailersend.com',
  credentialsUrl: 'https://app.mailersend.com/api-tokens',
  baseUrl: 'https://api.mailersend.com/v1',
  fields: { token: { type: 'secret', label: 'apiToken' }, from: SENDER },
  auth: { type: 'bearer' },
  test: { request: 'GET /api-quota' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /email',
      json: { from: { email: '{from}' }, to: EMAIL_OBJECTS, subject: '{subject}', text: '{text}' },
      output: { messageId: ['$headers.x-message-id', '5e42957d'] },
    },
    sendEmails: {
      ...SEND_EMAIL,
      request: 'POST /bulk-email',
      json: {
        $each: 'to',
        as: {
          from: { email: '{from}' },
          to: [{ email: '{$item}' }],
          subject: '{subject}',
          text: '{text}',
        },
      },
      output: { id: ['bulk_email_id', '614470d1'] },
    },
    listEmails: {
      request: 'GET /messages',
      query: { limit: 100, page: '{$page}' },
      items: 'data',
      paging: { type: 'page', pageSize: 100 },
      output: { id: ['id', '5e42957d'], createdAt: ['created_at', '2027-01-11T09:00:00Z'] },
    },
    listDomains: {
      request: 'GET /domains',
      query: { limit: 100, page: '{$page}' },
      items: 'data',
      paging: { type: 'page', pageSize: 100 },
      output: { id: ['id', '1jreeo'], name: ['name', 'example.com'] },
    },
  },
};
