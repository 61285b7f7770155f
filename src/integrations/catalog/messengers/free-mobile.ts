import type { Connector } from '../../connector-schema';

export const freeMobile: Connector = {
  id: 'freeMobile',
  name: 'Free Mobile',
  color: '#CD1E25',
  keywords: 'sms france',
  docsUrl: 'https://mobile.free.fr/account/mes-options/notifications-sms',
  credentialsUrl: 'https://mobile.free.fr/account',
  baseUrl: 'https://smsapi.free-mobile.fr',
  fields: { userId: 'text', apiKey: 'secret' },
  auth: { type: 'body', values: { user: '{userId}', pass: '{apiKey}' } },
  operations: {
    sendSms: {
      request: 'POST /sendmsg',
      params: { text: 'multiline' },
      sentence: '{text}',
      json: { msg: '{text}' },
    },
  },
};
