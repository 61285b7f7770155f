import { UserError } from '../../i18n/user-error';
import { formatDateTime } from '../../macro/values/date-time';
import { createTable } from '../../macro/values/table';
import { findHeader } from '../../network/headers';
import type { ClientResponse } from '../../network/http-client';
import { nameHostOnFailure } from '../../network/network-error';
import { parseUrl } from '../../network/url';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineDurationParam,
  defineNumberParam,
  defineTextParam,
  defineTimeoutParam,
  makeOptional,
} from '../params';
import {
  buildRequest,
  CONNECTION_PARAMS,
  sendChecked,
  type Connection,
  type HttpContext,
} from './connection';
import { defineUrlParam } from './http-params';

const DECLARED_CHARSET_PATTERN =
  /<(?:meta[^>]{0,200}charset|\?xml[^>]{0,100}encoding)=["']?([\w-]+)/i;
const MAX_SEEN_ID_COUNT = 2_000;
const EXAMPLE_HTML =
  '<h1>Prices</h1><table><tr><th>Item<th>Price<tr><td><a href="/tea">Tea</a><td>4.50</table>';

const loadHtmlModule = (): Promise<typeof import('../../network/html')> =>
  import('../../network/html');
const defineHtmlParam = (): ReturnType<typeof defineTextParam> =>
  defineTextParam({ isMultiline: true, labelKey: 'network.param.html' });

/** Requests the document again when only its own text declares a charset other than UTF-8. */
export async function fetchDocument(
  connection: Connection,
  context: HttpContext,
): Promise<ClientResponse> {
  const request = buildRequest(connection, context);
  const response = await sendChecked(request, connection, context);
  const charset = DECLARED_CHARSET_PATTERN.exec(response.bodyText.slice(0, 2048))?.[1];
  const isDecoded =
    !charset ||
    /^utf/i.test(charset) ||
    /charset=/i.test(findHeader(response.headers, 'content-type') ?? '');
  return isDecoded ? response : sendChecked({ ...request, charset }, connection, context);
}

async function convertPage(html: string, format: 'mainText' | 'allText' | 'html'): Promise<string> {
  if (format === 'html') {
    return html;
  }
  const { extractMainText, convertHtmlToText } = await loadHtmlModule();
  return format === 'mainText' ? extractMainText(html) : convertHtmlToText(html);
}

const PAGE_FORMAT_PARAM = defineChoiceParam({
  options: ['mainText', 'allText', 'html'],
  optionKeyPrefix: 'network.pageFormat',
  labelKey: 'network.param.pageFormat',
});

const readWebPage = defineAction({
  type: 'readWebPage',
  icon: 'newspaper',
  params: { url: defineUrlParam(), format: PAGE_FORMAT_PARAM, ...CONNECTION_PARAMS },
  output: { type: 'text', defaultName: 'page' },
  effects: ['http'],
  risks: ['sendsData'],
  suggestedNextTypes: ['selectHtmlElements', 'extractHtmlTable'],
  example: { url: 'https://example.com' },
  executeStep: async (params, context) =>
    convertPage((await fetchDocument(params, context)).bodyText, params.format),
});

const renderWebPage = defineAction({
  type: 'renderWebPage',
  icon: 'app-window',
  params: {
    url: defineUrlParam(),
    format: PAGE_FORMAT_PARAM,
    readySelector: defineTextParam({ defaultValue: 'body', isIdentifier: true }),
    settleSeconds: defineDurationParam({ defaultValue: 1, maxSeconds: 60, isAdvanced: true }),
    timeoutSeconds: defineTimeoutParam({ defaultValue: 30, isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'page' },
  effects: ['pageRenderer'],
  risks: ['sendsData'],
  suggestedNextTypes: ['selectHtmlElements'],
  example: { url: 'https://example.com' },
  async executeStep(
    { url, format, readySelector, settleSeconds, timeoutSeconds },
    { pageRenderer, signal },
  ) {
    const options = {
      url,
      readySelector: readySelector || 'body',
      settleMs: settleSeconds * 1000,
      timeoutMs: timeoutSeconds * 1000,
    };
    return convertPage(
      await nameHostOnFailure(parseUrl(url).host, pageRenderer.renderHtml(options, signal)),
      format,
    );
  },
});

const selectHtmlElements = defineAction({
  type: 'selectHtmlElements',
  icon: 'code-xml',
  params: {
    html: defineHtmlParam(),
    selector: defineTextParam({
      isIdentifier: true,
      suggestions: ['h1', '.price', '#content', 'a'],
    }),
    part: defineChoiceParam({ options: ['text', 'html', 'attribute'] }),
    attributeName: defineTextParam({
      defaultValue: 'href',
      isIdentifier: true,
      isVisible: ({ part }) => part === 'attribute',
    }),
    isFirstOnly: defineBooleanParam(),
  },
  output: { type: 'any', defaultName: 'matches' },
  example: { html: EXAMPLE_HTML, selector: 'td' },
  async executeStep({ html, selector, part, attributeName, isFirstOnly }) {
    const values = (await loadHtmlModule()).selectValues(
      html,
      selector,
      part,
      attributeName.toLowerCase(),
    );
    if (isFirstOnly && values.length === 0) {
      throw new UserError('network.error.noElement', { selector });
    }
    return isFirstOnly ? values[0] : values;
  },
});

const extractHtmlTable = defineAction({
  type: 'extractHtmlTable',
  icon: 'table',
  params: {
    html: defineHtmlParam(),
    tableNumber: defineNumberParam({ defaultValue: 1, min: 1, isInteger: true }),
    hasHeader: defineBooleanParam({ defaultValue: true }),
    selector: defineTextParam({ defaultValue: 'table', isIdentifier: true, isAdvanced: true }),
  },
  output: { type: 'table', defaultName: 'table' },
  suggestedNextTypes: ['repeatForEach'],
  example: { html: EXAMPLE_HTML },
  executeStep: async ({ html, selector, tableNumber, hasHeader }) =>
    (await loadHtmlModule()).extractTable(html, selector, tableNumber, hasHeader),
});

const extractHtmlLinks = defineAction({
  type: 'extractHtmlLinks',
  icon: 'external-link',
  params: {
    html: defineHtmlParam(),
    pageUrl: makeOptional(defineUrlParam()),
    selector: defineTextParam({ defaultValue: 'a', isIdentifier: true, isAdvanced: true }),
  },
  output: { type: 'table', defaultName: 'links', mock: [{ text: '', url: '' }] },
  example: { html: EXAMPLE_HTML, pageUrl: 'https://example.com' },
  executeStep: async ({ html, selector, pageUrl }) =>
    (await loadHtmlModule()).extractLinks(html, selector, pageUrl),
});

const convertHtmlToText = defineAction({
  type: 'convertHtmlToText',
  icon: 'remove-formatting',
  params: { html: defineHtmlParam(), keepsLinks: defineBooleanParam() },
  output: { type: 'text', defaultName: 'plainText' },
  example: { html: '<p>Tea &amp; <b>cake</b></p>' },
  executeStep: async ({ html, keepsLinks }) =>
    (await loadHtmlModule()).convertHtmlToText(html, { keepsLinks }),
});

const getPageMetadata = defineAction({
  type: 'getPageMetadata',
  icon: 'tags',
  params: { url: defineUrlParam(), ...CONNECTION_PARAMS },
  output: {
    type: 'json',
    defaultName: 'page',
    mock: {
      title: '',
      description: '',
      siteName: '',
      author: '',
      publishedAt: '',
      language: '',
      imageUrl: '',
      url: '',
    },
  },
  effects: ['http'],
  risks: ['sendsData'],
  example: { url: 'https://example.com' },
  async executeStep(params, context) {
    const { bodyText, url } = await fetchDocument(params, context);
    return (await loadHtmlModule()).extractMetadata(bodyText, url);
  },
});

const readRssFeed = defineAction({
  type: 'readRssFeed',
  icon: 'rss',
  params: {
    url: defineUrlParam(),
    isNewOnly: defineBooleanParam(),
    maxItemCount: defineNumberParam({ defaultValue: 20, min: 1, isInteger: true }),
    ...CONNECTION_PARAMS,
  },
  output: {
    type: 'table',
    defaultName: 'articles',
    mock: [{ title: '', url: '', summary: '', publishedAt: '' }],
  },
  effects: ['http', 'stepState'],
  risks: ['sendsData'],
  suggestedNextTypes: ['repeatForEach'],
  example: { url: 'https://example.com/feed.xml' },
  async executeStep(params, context) {
    const { stepState, clock } = context;
    const { bodyText, url } = await fetchDocument(params, context);
    const storedIds = params.isNewOnly ? await stepState.loadState() : null;
    const seenIds = new Set(Array.isArray(storedIds) ? storedIds : []);
    const items = (await loadHtmlModule()).readFeedItems(
      bodyText,
      url,
      seenIds,
      params.maxItemCount,
    );
    if (params.isNewOnly) {
      await stepState.saveState(
        [...items.map(({ id }) => id), ...seenIds].slice(0, MAX_SEEN_ID_COUNT),
      );
    }
    const rows = items.map(({ id, publishedAtMs, ...fields }) => ({
      ...fields,
      publishedAt: publishedAtMs ? formatDateTime(publishedAtMs, clock.getTimeZone()) : '',
    }));
    return createTable(['title', 'url', 'summary', 'publishedAt'], rows);
  },
});

export const webPageActions = defineGroup('http', 'webPages', [
  readWebPage,
  renderWebPage,
  selectHtmlElements,
  extractHtmlTable,
  extractHtmlLinks,
  convertHtmlToText,
  getPageMetadata,
  readRssFeed,
]);
