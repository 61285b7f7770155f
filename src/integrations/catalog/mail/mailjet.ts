import type { Connector } from '../../connector-schema';
import { SENDER, SEND_EMAIL } from './shared';

export const mailjet: Connector = {
  id: 'mailjet',
  name: 'Mailjet',
  color: '#6B46C1',
  docsUrl: 'https://dev.mailjet.com/email/reference/',
  credentialsUrl: 'https://app.mailjet.com/account/apikeys',
  baseUrl: 'https://api.mailjet.com',
  fields: { apiKey: 'secret', apiSecret: 'secret', from: SENDER },
  auth: { type: 'basic', username: '{apiKey}', password: '{apiSecret}' },
  errors: {
    when: [{ path: 'Messages.0.Status', equals: 'error' }],
    message: ['Messages.0.Errors.0.ErrorMessage', 'ErrorMessage'],
  },
  test: { request: 'GET /v3/REST/myprofile' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /v3.1/send',
      json: {
        Messages: [
          {
            From: { Email: '{from}' },
            To: { $each: 'to', as: { Email: '{$item}' } },
            Subject: '{subject}',
            TextPart: '{text}',
          },
        ],
      },
      output: { messageId: ['Messages.0.To.0.MessageUUID', 'cb927469'] },
    },
    listTemplates: {
      request: 'GET /v3/REST/template',
      query: { Limit: 200, Offset: '{$page}' },
      items: 'Data',
      paging: { type: 'offset', pageSize: 200 },
      output: { id: ['ID', '42'], name: ['Name', 'Welcome'] },
    },
    getAccount: {
      request: 'GET /v3/REST/myprofile',
      output: {
        firstName: ['Data.0.Firstname', 'Ada'],
        company: ['Data.0.CompanyName', 'Example'],
      },
    },
  },
};
