import { callOperation } from '../../../../test/support/connector-harness';

// The expected requests and the responses follow each service's documentation.

describe('Notion', () => {
  const page = { object: 'page', id: 'page-1', url: 'https://www.notion.so/page-1' };

  test('creates a page under its parent and names the API version', async () => {
    const { request, output } = await callOperation('notion.createPage', {
      credentials: { token: 'token-1' },
      params: { title: 'Ideas', pageId: 'abc' },
      responses: [{ body: page }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.notion.com/v1/pages',
      headers: { authorization: 'Bearer token-1', 'notion-version': '2026-03-11' },
    });
    expect(request.body).toEqual({
      parent: { page_id: 'abc' },
      properties: { title: { title: [{ text: { content: 'Ideas' } }] } },
    });
    expect(output).toEqual({ id: 'page-1', url: page.url });
  });

  test('appends text as a paragraph block', async () => {
    const { request } = await callOperation('notion.addText', {
      params: { pageId: 'abc', text: 'Buy filters' },
    });
    expect(request).toMatchObject({
      method: 'PATCH',
      url: 'https://api.notion.com/v1/blocks/abc/children',
      body: { children: [{ paragraph: { rich_text: [{ text: { content: 'Buy filters' } }] } }] },
    });
  });

  test('continues the query of a data source with start_cursor', async () => {
    const properties = { Cost: { type: 'number', number: 3 } };
    const { requests, output } = await callOperation('notion.listRecords', {
      params: { dataSourceId: 'source-1' },
      responses: [
        { body: { results: [{ ...page, properties }], has_more: true, next_cursor: 'page-2' } },
        { body: { results: [], has_more: false, next_cursor: null } },
      ],
    });
    expect(requests[1]).toMatchObject({
      method: 'POST',
      url: 'https://api.notion.com/v1/data_sources/source-1/query',
      body: { start_cursor: 'page-2' },
    });
    expect(output).toEqual([{ id: 'page-1', url: page.url, properties }]);
  });
});

test('OneNote lists sections beyond the first page', async () => {
  const nextLink = 'https://graph.microsoft.com/v1.0/me/onenote/sections?$skip=1';
  const { output } = await callOperation('oneNote.listSections', {
    responses: [
      { body: { value: [{ displayName: 'First' }], '@odata.nextLink': nextLink } },
      { body: { value: [{ displayName: 'Second' }] } },
    ],
  });
  expect(output).toMatchObject([{ name: 'First' }, { name: 'Second' }]);
});

test('Raindrop.io lists nested collections', async () => {
  const { request, output } = await callOperation('raindrop.listNestedCollections', {
    responses: [{ body: { result: true, items: [{ _id: 12, title: 'Recipes' }] } }],
  });
  expect(request.url).toBe('https://api.raindrop.io/rest/v1/collections/childrens');
  expect(output).toEqual([{ id: 12, name: 'Recipes' }]);
});

test('Raindrop.io sends the empty pleaseParse object that requests page metadata', async () => {
  const { request } = await callOperation('raindrop.createBookmark', {
    params: { url: 'https://example.com/' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.raindrop.io/rest/v1/raindrop',
  });
  expect(request.body).toEqual({ link: 'https://example.com/', pleaseParse: {} });
});
