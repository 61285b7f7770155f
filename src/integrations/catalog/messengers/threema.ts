import type { Connector } from '../../connector-schema';

export const threema: Connector = {
  id: 'threema',
  name: 'Threema Gateway',
  icon: 'threema',
  docsUrl: 'https://gateway.threema.ch/en/developer/api',
  credentialsUrl: 'https://gateway.threema.ch',
  baseUrl: 'https://msgapi.threema.ch',
  fields: { accountId: { type: 'text', example: '*MYGATE1' }, secret: 'secret' },
  auth: { type: 'body', values: { from: '{accountId}', secret: '{secret}' } },
  test: { request: 'GET /credits' },
  operations: {
    sendMessage: {
      request: 'POST /send_simple',
      params: { text: 'multiline', userId: { type: 'id', example: 'ECHOECHO' } },
      sentence: '{text} to {userId}',
      form: { to: '{userId}', text: '{text}' },
      response: 'text',
      output: { messageId: ['', '0123456789abcdef'] },
      hasCost: true,
    },
    getBalance: { request: 'GET /credits', response: 'text', output: ['', 100] },
    findContact: {
      request: 'GET /lookup/phone/{phoneNumber}',
      params: { phoneNumber: { type: 'id', example: '41790000000' } },
      sentence: '{phoneNumber}',
      response: 'text',
      output: ['', 'ECHOECHO'],
    },
    findAccount: {
      request: 'GET /lookup/email/{email}',
      params: { email: 'id' },
      sentence: '{email}',
      response: 'text',
      output: ['', 'ECHOECHO'],
    },
  },
};
