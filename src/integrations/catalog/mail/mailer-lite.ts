import type { Connector } from '../../connector-schema';
import { EMAIL_ADDRESS } from './shared';

export const mailerLite: Connector = {
  id: 'mailerLite',
  name: 'MailerLite',
  color: '#08804A',
  docsUrl: 'https://developers.mailerlite.com/docs/',
  credentialsUrl: 'https://dashboard.mailerlite.com/integrations/api',
  baseUrl: 'https://connect.mailerlite.com/api',
  fields: { token: { type: 'secret', label: 'apiToken' } },
  auth: { type: 'bearer' },
  headers: { Accept: 'application/json' },
  test: { request: 'GET /groups' },
  operations: {
    addSubscriber: {
      request: 'POST /subscribers',
      params: { email: EMAIL_ADDRESS, name: 'text?', groupId: 'id?' },
      sentence: '{email}',
      json: { email: '{email}', fields: { name: '{name}' }, groups: ['{groupId}'] },
      output: { id: ['data.id', '31897397363737859'] },
    },
    getSubscriber: {
      request: 'GET /subscribers/{email}',
      params: { email: EMAIL_ADDRESS },
      sentence: '{email}',
      output: {
        id: ['data.id', '31897397363737859'],
        status: ['data.status', 'active'],
        fields: ['data.fields', {}],
      },
    },
    updateSubscriber: {
      request: 'PUT /subscribers/{userId}',
      params: { userId: 'id', fields: 'keyValue' },
      json: { fields: '{fields}' },
    },
    listSubscribers: {
      request: 'GET /subscribers',
      query: { limit: 100, cursor: '{$page}' },
      items: 'data',
      paging: { type: 'cursor', next: 'meta.next_cursor' },
      output: {
        id: ['id', '31897397363737859'],
        email: ['email', 'ada@example.com'],
        status: ['status', 'active'],
      },
    },
  },
};
