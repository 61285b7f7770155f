import type { Connector } from '../../connector-schema';
import { SENDER, EMAIL_PARAMS, SEND_EMAIL } from './shared';

/** A sending-only key is valid, but gets 401 with this name from every endpoint that reads. */
const RESTRICTED_KEY = { path: 'name', equals: 'restricted_api_key' };

export const resend: Connector = {
  id: 'resend',
  name: 'Resend',
  icon: 'resend',
  docsUrl: 'https://resend.com/docs/api-reference/introduction',
  credentialsUrl: 'https://resend.com/api-keys',
  baseUrl: 'https://api.resend.com',
  fields: { apiKey: 'secret', from: SENDER },
  auth: { type: 'bearer', token: '{apiKey}' },
  errors: { forbidden: [RESTRICTED_KEY] },
  test: { request: 'GET /domains', errors: { unless: [RESTRICTED_KEY] } },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /emails',
      params: {
        ...EMAIL_PARAMS,
        attachment: 'file?',
        date: { type: 'date', isOptional: true, isAdvanced: true },
      },
      json: {
        from: '{from}',
        to: '{to}',
        subject: '{subject}',
        text: '{text}',
        scheduled_at: '{date}',
        attachments: [{ filename: '{attachment|name}', content: '{attachment|base64}' }],
      },
      output: { messageId: ['id', '49a3999c'] },
    },
    getEmail: {
      request: 'GET /emails/{messageId}',
      params: { messageId: 'id' },
      output: { subject: ['subject', 'Invoice'], status: ['last_event', 'delivered'] },
    },
    listEmails: {
      request: 'GET /emails',
      query: { limit: 100, after: '{$page}' },
      items: 'data',
      paging: { type: 'cursor', next: 'data.-1.id', hasMore: 'has_more' },
      output: {
        id: ['id', '49a3999c'],
        subject: ['subject', 'Invoice'],
        status: ['last_event', 'delivered'],
      },
    },
    cancelEmail: { request: 'POST /emails/{messageId}/cancel', params: { messageId: 'id' } },
  },
};
