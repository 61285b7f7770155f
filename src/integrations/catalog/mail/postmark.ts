import type { Connector } from '../../connector-schema';
import { SENDER, SEND_EMAIL } from './shared';

export const postmark: Connector = {
  id: 'postmark',
  name: 'Postmark',
  color: '#8A6D00',
  docsUrl: 'https://postmarkapp.com/developer/api/overview',
  credentialsUrl: 'https://account.postmarkapp.com/servers',
  baseUrl: 'https://api.postmarkapp.com',
  fields: { apiToken: 'secret', from: SENDER },
  auth: { type: 'header', headers: { 'X-Postmark-Server-Token': '{apiToken}' } },
  headers: { Accept: 'application/json' },
  errors: { when: [{ path: 'ErrorCode' }] },
  test: { request: 'GET /server', account: 'Name' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /email',
      json: { From: '{from}', To: '{to|join}', Subject: '{subject}', TextBody: '{text}' },
      output: { messageId: ['MessageID', 'b7bc2f4a'] },
    },
    sendTemplate: {
      request: 'POST /email/withTemplate',
      params: { to: 'list', templateId: 'integer', fields: 'keyValue' },
      sentence: 'to {to}',
      json: {
        From: '{from}',
        To: '{to|join}',
        TemplateId: '{templateId}',
        TemplateModel: '{fields}',
      },
      output: { messageId: ['MessageID', 'b7bc2f4a'] },
    },
    listEmails: {
      request: 'GET /messages/outbound',
      query: { count: 100, offset: '{$page}' },
      items: 'Messages',
      paging: { type: 'offset', pageSize: 100 },
      output: {
        id: ['MessageID', 'b7bc2f4a'],
        subject: ['Subject', 'Invoice'],
        status: ['Status', 'Sent'],
      },
    },
    listBounces: {
      request: 'GET /bounces',
      query: { count: 100, offset: '{$page}' },
      items: 'Bounces',
      paging: { type: 'offset', pageSize: 100 },
      output: { email: ['Email', 'ada@example.com'], reason: ['Description', 'No such mailbox'] },
    },
  },
};
