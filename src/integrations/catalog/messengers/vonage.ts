import type { Connector } from '../../connector-schema';

export const vonage: Connector = {
  id: 'vonage',
  name: 'Vonage',
  color: '#871FFF',
  keywords: 'sms nexmo',
  docsUrl: 'https://developer.vonage.com/en/api/sms',
  credentialsUrl: 'https://dashboard.nexmo.com/settings',
  baseUrl: 'https://rest.nexmo.com',
  fields: {
    apiKey: 'text',
    apiSecret: 'secret',
    sender: { type: 'text', example: '15555550100' },
  },
  auth: { type: 'basic', username: '{apiKey}', password: '{apiSecret}' },
  // A long SMS has a status for each of its parts.
  errors: {
    when: [{ path: 'messages.*.status', notEquals: '0' }],
    unauthorized: [{ path: 'messages.*.status', equals: '4' }],
    message: ['messages.*.error-text'],
  },
  test: { request: 'GET /account/get-balance' },
  operations: {
    sendSms: {
      request: 'POST /sms/json',
      params: {
        text: 'multiline',
        phoneNumber: { type: 'id', example: '15555550101' },
        isUnicode: { type: 'boolean', default: true, isAdvanced: true },
      },
      sentence: '{text} to {phoneNumber}',
      form: {
        from: '{sender}',
        // The API takes an E.164 number without its plus sign.
        to: '{phoneNumber|after:+}',
        text: '{text}',
        // The type text carries only the GSM alphabet, in fewer billed parts.
        type: { $if: 'isUnicode', then: 'unicode', else: 'text' },
      },
      output: { messageId: ['messages.0.message-id', '0A00000001'] },
      hasCost: true,
    },
    getBalance: { request: 'GET /account/get-balance', output: ['value', 12.5] },
  },
};
