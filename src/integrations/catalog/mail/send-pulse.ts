import type { Connector } from '../../connector-schema';
import { EMAIL_ADDRESS, SENDER, SEND_EMAIL, EMAIL_OBJECTS } from './shared';

export const sendPulse: Connector = {
  id: 'sendPulse',
  name: 'SendPulse',
  color: '#007C99',
  docsUrl: 'https://sendpulse.com/integrations/api',
  credentialsUrl: 'https://login.sendpulse.com/settings/api',
  baseUrl: 'https://api.sendpulse.com',
  fields: { clientId: 'text', clientSecret: 'secret', from: SENDER },
  auth: {
    type: 'tokenExchange',
    exchange: {
      request: 'POST /oauth/access_token',
      json: {
        grant_type: 'client_credentials',
        client_id: '{clientId}',
        client_secret: '{clientSecret}',
      },
      save: {
        accessToken: ['access_token', 'access-token'],
        expiresInSeconds: ['expires_in', 3600],
      },
    },
  },
  errors: { when: [{ path: 'result', equals: false }] },
  test: { request: 'GET /balance' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /smtp/emails',
      json: {
        email: {
          from: { name: '{from}', email: '{from}' },
          to: EMAIL_OBJECTS,
          subject: '{subject}',
          text: '{text}',
          html: '{text|html|lineBreaks|base64}',
        },
      },
      output: { messageId: ['id', 'pzkic9'] },
    },
    sendSms: {
      request: 'POST /sms/send',
      params: {
        text: 'multiline',
        phoneNumber: { type: 'id', example: '15555550100' },
        sender: 'text',
      },
      sentence: '{text} to {phoneNumber}',
      json: { sender: '{sender}', phones: ['{phoneNumber}'], body: '{text}' },
      hasCost: true,
    },
    listLists: {
      request: 'GET /addressbooks',
      query: { limit: 100, offset: '{$page}' },
      items: '',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', '1042'], name: ['name', 'Newsletter'] },
    },
    addSubscriber: {
      request: 'POST /addressbooks/{listId}/emails',
      params: { email: EMAIL_ADDRESS, listId: 'id' },
      sentence: '{email}',
      json: { emails: ['{email}'] },
    },
  },
};
