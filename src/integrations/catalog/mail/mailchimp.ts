import type { Connector } from '../../connector-schema';
import { EMAIL_ADDRESS } from './shared';

export const mailchimp: Connector = {
  id: 'mailchimp',
  name: 'Mailchimp',
  icon: 'mailchimp',
  docsUrl: 'https://mailchimp.com/developer/marketing/api/',
  credentialsUrl: 'https://admin.mailchimp.com/account/api/',
  baseUrl: 'https://{region}.api.mailchimp.com/3.0',
  fields: { apiKey: 'secret', region: { type: 'text', example: 'us6' } },
  auth: { type: 'bearer', token: '{apiKey}' },
  test: { request: 'GET /', account: 'account_name' },
  operations: {
    addSubscriber: {
      request: 'POST /lists/{listId}/members',
      params: {
        email: EMAIL_ADDRESS,
        listId: 'id',
        firstName: 'text?',
        needsConfirmation: { type: 'boolean', default: true },
      },
      sentence: '{email}',
      json: {
        email_address: '{email}',
        status: { $if: 'needsConfirmation', then: 'pending', else: 'subscribed' },
        merge_fields: { FNAME: '{firstName}' },
      },
      output: { id: ['id', '62eeb292'] },
    },
    listSubscribers: {
      request: 'GET /lists/{listId}/members',
      params: { listId: 'id' },
      query: { count: 100, offset: '{$page}' },
      items: 'members',
      paging: { type: 'offset', pageSize: 100 },
      output: { email: ['email_address', 'ada@example.com'], status: ['status', 'subscribed'] },
    },
    listLists: {
      request: 'GET /lists',
      query: { count: 100, offset: '{$page}' },
      items: 'lists',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', '57afe96172'], name: ['name', 'Newsletter'] },
    },
    listCampaigns: {
      request: 'GET /campaigns',
      query: { count: 100, offset: '{$page}' },
      items: 'campaigns',
      paging: { type: 'offset', pageSize: 100 },
      output: {
        id: ['id', '42694e9e57'],
        title: ['settings.title', 'January'],
        status: ['status', 'sent'],
      },
    },
  },
};
