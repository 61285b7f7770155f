import type { Connector } from '../../connector-schema';

export const pushover: Connector = {
  id: 'pushover',
  name: 'Pushover',
  color: '#1A7AC4',
  docsUrl: 'https://pushover.net/api',
  credentialsUrl: 'https://pushover.net/apps/build',
  baseUrl: 'https://api.pushover.net/1',
  fields: { appToken: 'secret', userKey: 'secret' },
  auth: { type: 'body', values: { token: '{appToken}', user: '{userKey}' } },
  errors: {
    when: [{ path: 'status', notEquals: 1 }],
    // Wrong credentials get status 400, and the response names the invalid parameter.
    unauthorized: [
      { path: 'token', equals: 'invalid' },
      { path: 'user', equals: 'invalid' },
    ],
    message: ['errors.0'],
  },
  test: { request: 'POST /users/validate.json', form: {}, isReadOnly: true },
  operations: {
    sendNotification: {
      request: 'POST /messages.json',
      params: {
        text: 'multiline',
        title: 'text?',
        priority: {
          type: 'choice',
          options: { normal: 0, lowest: -2, low: -1, high: 1, urgent: 2 },
        },
        sound: { type: 'id', isOptional: true, isAdvanced: true },
      },
      sentence: '{text}',
      // retry and expire apply to the urgent priority only.
      form: {
        message: '{text}',
        title: '{title}',
        priority: '{priority}',
        sound: '{sound}',
        retry: 60,
        expire: 3600,
      },
      output: { receiptId: ['receipt', 'r4nd0m'] },
    },
    getReceipt: {
      request: 'GET /receipts/{receiptId}.json',
      params: { receiptId: 'id' },
      output: { acknowledged: ['acknowledged', 1], expired: ['expired', 0] },
    },
    cancelNotification: {
      request: 'POST /receipts/{receiptId}/cancel.json',
      params: { receiptId: 'id' },
      form: {},
    },
    listSounds: {
      request: 'GET /sounds.json',
      entries: 'sounds',
      output: { id: ['$key', 'bike'], name: ['', 'Bike'] },
    },
  },
};
