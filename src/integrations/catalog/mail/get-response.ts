import type { Connector } from '../../connector-schema';
import { EMAIL_ADDRESS } from './shared';

export const getResponse: Connector = {
  id: 'getResponse',
  name: 'GetResponse',
  color: '#0077B8',
  docsUrl: 'https://apireference.getresponse.com',
  credentialsUrl: 'https://app.getresponse.com/api',
  baseUrl: 'https://api.getresponse.com/v3',
  fields: { apiKey: 'secret' },
  auth: { type: 'header', headers: { 'X-Auth-Token': 'api-key {apiKey}' } },
  test: { request: 'GET /accounts', account: 'email' },
  operations: {
    createContact: {
      request: 'POST /contacts',
      params: { email: EMAIL_ADDRESS, listId: 'id', name: 'text?' },
      sentence: '{email}',
      json: { email: '{email}', name: '{name}', campaign: { campaignId: '{listId}' } },
    },
    listContacts: {
      request: 'GET /contacts',
      query: { perPage: 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: {
        id: ['contactId', 'pV3r'],
        email: ['email', 'ada@example.com'],
        name: ['name', 'Ada'],
      },
    },
    updateContact: {
      request: 'POST /contacts/{userId}',
      params: { userId: 'id', name: 'text' },
      json: { name: '{name}' },
    },
    listLists: {
      request: 'GET /campaigns',
      query: { perPage: 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: { id: ['campaignId', 'V3J'], name: ['name', 'newsletter'] },
    },
  },
};
