import { startLoopbackServer } from '../../../test/support/loopback-server';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';

const PAGE = `<html lang="en"><head><title>Shop</title><meta name="Description" content="Fine tea">
<meta property="og:image" content="/tea.png"></head><body><nav><a href="/home">Home</a></nav>
<article><h1>Prices</h1><p class="price" data-sku="007">Tea &amp; cake<br>4.50</p><script>track()</script></article></body></html>`;

let context;
let runAction;
beforeAll(async () => {
  context = await createTestRuntime();
  ({ runAction } = context);
});

const servePage = async (body) =>
  (await startLoopbackServer(() => ({ headers: { 'content-type': 'text/html' }, body }))).url;

test('readWebPage returns the article without navigation or scripts', async () => {
  expect(await runAction('readWebPage', { url: await servePage(PAGE) })).toBe(
    'Prices\n\nTea & cake\n4.50',
  );
});

test('readWebPage honours a charset that only the page declares', async () => {
  const body = Buffer.concat([
    Buffer.from('<meta charset="windows-1251"><p>'),
    Buffer.from([0xd7, 0xe0, 0xe9]),
  ]);
  expect(await runAction('readWebPage', { url: await servePage(body) })).toBe('Чай');
});

test('renderWebPage returns what scripts added', async () => {
  const url = await servePage(
    '<body><script>setTimeout(() => document.body.innerHTML = "<b>Loaded</b>", 50)</script>',
  );
  expect(await runAction('renderWebPage', { url, readySelector: 'b', settleSeconds: 0 })).toBe(
    'Loaded',
  );
}, 60_000);

test.each([
  [{ selector: '.price' }, ['Tea & cake 4.50']],
  [{ selector: 'p', part: 'attribute', attributeName: 'data-sku', isFirstOnly: true }, '007'],
])('selectHtmlElements with %j returns %j', async (params, expected) => {
  expect(await runAction('selectHtmlElements', { html: PAGE, ...params })).toEqual(expected);
});

test.each([
  ['selectHtmlElements', { selector: 'p[' }, 'not a valid CSS selector'],
  ['selectHtmlElements', { selector: 'video', isFirstOnly: true }, 'Nothing in the HTML matches'],
  ['extractHtmlTable', {}, 'has 0 tables'],
])('%s with %j fails with its cause', async (actionType, params, expected) => {
  await expect(runAction(actionType, { html: PAGE, ...params })).rejects.toThrow(expected);
});

test('extractHtmlTable repeats a merged cell', async () => {
  const html =
    '<table><thead><tr><th>Day<th>Item</thead><tbody><tr><td rowspan=2>Mon<td>Tea<tr><td>Cake</table>';
  expect(await runAction('extractHtmlTable', { html })).toEqual([
    { Day: 'Mon', Item: 'Tea' },
    { Day: 'Mon', Item: 'Cake' },
  ]);
});

test('extractHtmlLinks completes relative links', async () => {
  expect(
    await runAction('extractHtmlLinks', { html: PAGE, pageUrl: 'https://example.com/shop' }),
  ).toEqual([{ text: 'Home', url: 'https://example.com/home' }]);
});

test('convertHtmlToText separates table cells', async () => {
  expect(await runAction('convertHtmlToText', { html: '<table><tr><td>Tea<td>4</table>' })).toBe(
    'Tea\t4',
  );
});

test('getPageMetadata reads the title, description and picture', async () => {
  const url = await servePage(PAGE);
  expect(await runAction('getPageMetadata', { url })).toMatchObject({
    title: 'Shop',
    description: 'Fine tea',
    language: 'en',
    imageUrl: `${url}/tea.png`,
  });
});

describe('readRssFeed', () => {
  const formatRss = (titles) =>
    `<rss><channel>${titles.map((title) => `<item><title>${title}</title><guid>${title}</guid></item>`).join('')}</channel></rss>`;

  test('reads Atom entries', async () => {
    const url = await servePage(
      '<feed><entry><title>One</title><link href="/1"/><updated>2027-01-10T08:00:00Z</updated><summary>&lt;b&gt;Hi&lt;/b&gt;</summary></entry></feed>',
    );
    expect(await runAction('readRssFeed', { url })).toEqual([
      { title: 'One', url: `${url}/1`, summary: 'Hi', publishedAt: '2027-01-10T09:00:00+01:00' },
    ]);
  });

  test('returns only new items on a later run', async () => {
    const { url } = await startLoopbackServer((_, index) => ({
      body: formatRss(index === 0 ? ['A'] : ['B', 'A']),
    }));
    const macro = await context.saveMacro([
      buildStep('readRssFeed', { url, isNewOnly: true, outputName: 'items' }),
    ]);
    await context.runtime.runs.startRun({ macro }).result;
    expect((await context.runtime.runs.startRun({ macro }).result).variables.items).toMatchObject([
      { title: 'B' },
    ]);
  });

  test('refuses an ordinary page', async () => {
    await expect(runAction('readRssFeed', { url: await servePage(PAGE) })).rejects.toThrow(
      'not an RSS or Atom feed',
    );
  });
});
