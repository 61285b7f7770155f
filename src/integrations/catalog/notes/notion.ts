import type { Connector } from '../../connector-schema';

const PARAGRAPH = { paragraph: { rich_text: [{ text: { content: '{text}' } }] } };

export const notion: Connector = {
  id: 'notion',
  name: 'Notion',
  icon: 'notion',
  docsUrl: 'https://developers.notion.com/reference/intro',
  credentialsUrl: 'https://www.notion.so/profile/integrations',
  baseUrl: 'https://api.notion.com/v1',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  headers: { 'Notion-Version': '2026-03-11' },
  test: { request: 'GET /users/me', account: 'name' },
  operations: {
    createPage: {
      request: 'POST /pages',
      params: { title: 'text', text: 'multiline?', pageId: { type: 'id', label: 'parentPageId' } },
      sentence: '{title}',
      json: {
        parent: { page_id: '{pageId}' },
        properties: { title: { title: [{ text: { content: '{title}' } }] } },
        children: [PARAGRAPH],
      },
      output: { id: ['id', '59833787'], url: ['url', 'https://www.notion.so/59833787'] },
    },
    addText: {
      request: 'PATCH /blocks/{pageId}/children',
      params: { text: 'multiline', pageId: 'id' },
      sentence: '{text}',
      json: { children: [PARAGRAPH] },
    },
    listRecords: {
      request: 'POST /data_sources/{dataSourceId}/query',
      params: { dataSourceId: 'id' },
      json: { page_size: 100, start_cursor: '{$page}' },
      isReadOnly: true,
      items: 'results',
      paging: { type: 'cursor', next: 'next_cursor' },
      output: {
        id: ['id', '59833787'],
        url: ['url', 'https://www.notion.so/59833787'],
        properties: ['properties', {}],
      },
    },
    updatePage: {
      request: 'PATCH /pages/{pageId}',
      params: { pageId: 'id', title: 'text' },
      sentence: 'to {title}',
      json: { properties: { title: { title: [{ text: { content: '{title}' } }] } } },
    },
    searchPages: {
      request: 'POST /search',
      params: { query: 'text' },
      sentence: '{query}',
      json: { query: '{query}', start_cursor: '{$page}' },
      isReadOnly: true,
      items: 'results',
      paging: { type: 'cursor', next: 'next_cursor' },
      output: {
        id: ['id', '59833787'],
        type: ['object', 'page'],
        url: ['url', 'https://www.notion.so/59833787'],
      },
    },
  },
};
