import { callOperation } from '../../../../test/support/connector-harness';

test('Notion creates a page under its parent and names the API version', async () => {
  const { request } = await callOperation('notion.createPage', {
    params: { title: 'Ideas', pageId: 'abc' },
  });
  expect(request).toMatchObject({
    url: 'https://api.notion.com/v1/pages',
    headers: { 'notion-version': '2026-03-11' },
  });
  expect(request.body).toEqual({
    parent: { page_id: 'abc' },
    properties: { title: { title: [{ text: { content: 'Ideas' } }] } },
  });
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
