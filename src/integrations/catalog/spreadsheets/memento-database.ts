import type { Connector } from '../../connector-schema';

export const mementoDatabase: Connector = {
  id: 'mementoDatabase',
  name: 'Memento Database',
  color: '#1565C0',
  docsUrl: 'https://mementodatabase.docs.apiary.io',
  credentialsUrl: 'https://mementodatabase.docs.apiary.io/#introduction/authorization',
  baseUrl: 'https://api.mementodatabase.com/v1/libraries',
  fields: { apiToken: 'secret' },
  auth: { type: 'query', query: { token: '{apiToken}' } },
  test: { request: 'GET .' },
  operations: {
    createRecord: {
      request: 'POST /{baseId}/entries',
      params: {
        baseId: 'id',
        fields: { type: 'keyValue', label: 'cellsByColumnId', example: { 0: 'Coffee' } },
      },
      json: { fields: { $each: 'fields', as: { id: '{$key|number}', value: '{$item}' } } },
      output: { id: ['id', 'Ymk3'] },
    },
    listRecords: {
      request: 'GET /{baseId}/entries',
      params: { baseId: 'id' },
      query: { pageToken: '{$page}' },
      items: 'entries',
      paging: { type: 'cursor', next: 'nextPageToken' },
      output: { id: ['id', 'Ymk3'], fields: ['fields', [{ id: 0, value: 'Coffee' }]] },
    },
    updateRecord: {
      request: 'PATCH /{baseId}/entries/{recordId}',
      params: {
        baseId: 'id',
        recordId: 'id',
        fields: { type: 'keyValue', label: 'cellsByColumnId', example: { 0: 'Coffee' } },
      },
      json: { fields: { $each: 'fields', as: { id: '{$key|number}', value: '{$item}' } } },
    },
    listColumns: {
      request: 'GET /{baseId}',
      params: { baseId: 'id' },
      items: 'fields',
      output: { id: ['id', 0], name: ['name', 'Name'] },
    },
    listDatabases: {
      request: 'GET .',
      items: 'libraries',
      output: { id: ['id', 'Ymk3'], name: ['name', 'Expenses'] },
    },
  },
};
