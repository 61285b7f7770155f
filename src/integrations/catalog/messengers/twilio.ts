import type { Connector } from '../../connector-schema';

export const twilio: Connector = {
  id: 'twilio',
  name: 'Twilio',
  color: '#D51E36',
  keywords: 'sms',
  docsUrl: 'https://www.twilio.com/docs/messaging/api',
  credentialsUrl: 'https://console.twilio.com',
  baseUrl: 'https://api.twilio.com/2010-04-01/Accounts/{accountId}',
  fields: {
    accountId: { type: 'text', example: 'AC…' },
    token: 'secret',
    ownNumber: { type: 'text', example: '+15555550100' },
  },
  auth: { type: 'basic', username: '{accountId}', password: '{token}' },
  test: { request: 'GET /Balance.json' },
  operations: {
    sendSms: {
      request: 'POST /Messages.json',
      params: { text: 'multiline', phoneNumber: { type: 'id', example: '+15555550101' } },
      sentence: '{text} to {phoneNumber}',
      form: { From: '{ownNumber}', To: '{phoneNumber}', Body: '{text}' },
      output: { messageId: ['sid', 'SM01'], status: ['status', 'queued'] },
      hasCost: true,
    },
    listMessages: {
      request: 'GET /Messages.json',
      items: 'messages',
      paging: { type: 'url', next: 'next_page_uri' },
      output: {
        id: ['sid', 'SM01'],
        from: ['from', '+15555550101'],
        to: ['to', '+15555550100'],
        text: ['body', 'Hello'],
      },
    },
    startCall: {
      request: 'POST /Calls.json',
      params: { phoneNumber: { type: 'id', example: '+15555550101' }, text: 'multiline' },
      sentence: 'to {phoneNumber}',
      form: {
        From: '{ownNumber}',
        To: '{phoneNumber}',
        Twiml: '<Response><Say>{text|html}</Say></Response>',
      },
      output: { callId: ['sid', 'CA01'] },
      hasCost: true,
    },
    getBalance: {
      request: 'GET /Balance.json',
      output: { balance: ['balance', 12.5], currency: ['currency', 'USD'] },
    },
  },
};
