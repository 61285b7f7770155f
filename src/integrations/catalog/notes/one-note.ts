import type { Connector } from '../../connector-schema';
import { MICROSOFT_CREDENTIALS_URL, defineMicrosoftAuth } from '../oauth-providers';

export const oneNote: Connector = {
  id: 'oneNote',
  name: 'Microsoft OneNote',
  color: '#7719AA',
  docsUrl: 'https://learn.microsoft.com/graph/api/resources/onenote-api-overview',
  credentialsUrl: MICROSOFT_CREDENTIALS_URL,
  baseUrl: 'https://graph.microsoft.com/v1.0/me/onenote',
  auth: defineMicrosoftAuth('Notes.ReadWrite'),
  test: { request: 'GET /notebooks' },
  operations: {
    createPage: {
      request: 'POST /sections/{sectionId}/pages',
      params: { title: 'text', text: 'multiline', sectionId: 'id' },
      sentence: '{title}',
      contentType: 'application/xhtml+xml',
      text: '<html><head><title>{title}</title></head><body><pre>{text}</pre></body></html>',
      output: { id: ['id', '1-abc'] },
    },
    listPages: {
      request: 'GET /sections/{sectionId}/pages',
      params: { sectionId: 'id' },
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: { id: ['id', '1-abc'], title: ['title', 'Shopping'] },
    },
    getPage: {
      request: 'GET /pages/{pageId}/content',
      params: { pageId: 'id' },
      response: 'text',
      output: ['', '<html></html>'],
    },
    listSections: {
      request: 'GET /sections',
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: {
        id: ['id', '1-def'],
        name: ['displayName', 'Quick Notes'],
        notebook: ['parentNotebook.displayName', 'Home'],
      },
    },
  },
};
