import type { Connector } from '../../connector-schema';
import { EMAIL_ADDRESS } from './shared';

export const unisender: Connector = {
  id: 'unisender',
  name: 'Unisender',
  color: '#2F855A',
  docsUrl: 'https://www.unisender.com/ru/support/api/common/bulk-email/',
  credentialsUrl: 'https://cp.unisender.com/en/v5/user/info/api',
  baseUrl: 'https://api.unisender.com/en/api',
  fields: { apiKey: 'secret' },
  auth: { type: 'body', values: { api_key: '{apiKey}' } },
  query: { format: 'json' },
  errors: {
    when: [{ path: 'error' }],
    unauthorized: [{ path: 'code', equals: 'invalid_api_key' }],
  },
  test: { request: 'POST /getLists', form: {}, isReadOnly: true },
  operations: {
    listLists: {
      request: 'POST /getLists',
      form: {},
      isReadOnly: true,
      items: 'result',
      output: { id: ['id', '1042'], name: ['title', 'Newsletter'] },
    },
    addSubscriber: {
      request: 'POST /subscribe',
      params: { email: EMAIL_ADDRESS, listId: 'id' },
      sentence: '{email}',
      form: { list_ids: '{listId}', 'fields[email]': '{email}' },
      output: { id: ['result.person_id', '2500767342'] },
    },
    // Unlike unsubscribe, exclude lets a later subscribe call add the contact again.
    deleteSubscriber: {
      request: 'POST /exclude',
      params: { email: EMAIL_ADDRESS, listId: 'id' },
      sentence: '{email}',
      form: { contact_type: 'email', contact: '{email}', list_ids: '{listId}' },
    },
  },
};
