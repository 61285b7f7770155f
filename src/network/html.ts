import { selectAll, selectOne } from 'css-select';
import { isTag, type AnyNode, type Document, type Element } from 'domhandler';
import { getInnerHTML, getOuterHTML, textContent } from 'domutils';
import { memoize } from 'es-toolkit';
import { compile } from 'html-to-text';
import { parseDocument, parseFeed } from 'htmlparser2';
import { convertGridToTable } from '../formats/table-grid';
import { UserError } from '../i18n/user-error';
import { createTable, type Table } from '../macro/values/table';
import type { ValueObject } from '../macro/values/value';
import { resolveUrl } from './url';

// This module loads four libraries, so actions import it on first use.

const MAX_CELL_SPAN = 1_000;
const MAX_CELL_COUNT = 1_000_000;
const HEADING_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const HIDDEN_SELECTORS = [
  'img',
  'script',
  'style',
  'noscript',
  'template',
  'svg',
  'head',
  '[hidden]',
];
const PAGE_CHROME_SELECTORS = [
  'nav',
  'aside',
  'footer',
  'button',
  '[role=navigation]',
  '[aria-hidden=true]',
];

function selectElements(selector: string, root: Document | Element): Element[] {
  try {
    return selectAll<AnyNode, Element>(selector, root);
  } catch {
    throw new UserError('network.error.invalidSelector', { selector });
  }
}

function collectText(node: AnyNode): string {
  if (!isTag(node)) {
    return textContent(node);
  }
  if (node.name === 'script' || node.name === 'style') {
    return '';
  }
  const text = node.children.map(collectText).join('');
  return /^(br|p|div|li|td|th|h\d)$/.test(node.name) ? ` ${text} ` : text;
}

function getElementText(element: Element): string {
  return collectText(element)
    .replace(/[ \t\r\n]+/g, ' ')
    .trim();
}

/** Compiling the selectors takes longer than converting a short text, so each converter is kept. */
const getTextConverter = memoize((style: 'plain' | 'withLinks' | 'withoutPageChrome') => {
  const skippedSelectors = style === 'withoutPageChrome' ? PAGE_CHROME_SELECTORS : [];
  return compile({
    wordwrap: false,
    limits: { maxInputLength: Infinity },
    selectors: [
      {
        selector: 'a',
        options: { ignoreHref: style !== 'withLinks', hideLinkHrefIfSameAsText: true },
      },
      { selector: 'table', format: 'block' },
      { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
      ...['td', 'th'].map((selector) => ({
        selector,
        format: 'inlineSurround',
        options: { suffix: '\t' },
      })),
      ...HEADING_SELECTORS.map((selector) => ({ selector, options: { uppercase: false } })),
      ...[...HIDDEN_SELECTORS, ...skippedSelectors].map((selector) => ({
        selector,
        format: 'skip',
      })),
    ],
  });
});

export function convertHtmlToText(html: string, { keepsLinks = false } = {}): string {
  return getTextConverter(keepsLinks ? 'withLinks' : 'plain')(html).trim();
}

/** The text of a page's only article, else of its main element, else of all but its navigation. */
export function extractMainText(html: string): string {
  const document = parseDocument(html);
  const articles = selectElements('article', document);
  const main =
    articles.length === 1
      ? articles[0]
      : selectOne<AnyNode, Element>('main, [role=main]', document);
  return getTextConverter('withoutPageChrome')(main ? getOuterHTML(main) : html).trim();
}

export type ElementPart = 'text' | 'html' | 'attribute';

export function selectValues(
  html: string,
  selector: string,
  part: ElementPart,
  attributeName: string,
): string[] {
  const elements = selectElements(selector, parseDocument(html));
  if (part === 'attribute') {
    return elements.flatMap(({ attribs }) =>
      Object.hasOwn(attribs, attributeName) ? [attribs[attributeName] ?? ''] : [],
    );
  }
  return elements.map((element) =>
    part === 'html' ? getInnerHTML(element, { encodeEntities: 'utf8' }) : getElementText(element),
  );
}

function getSpan(cell: Element, attributeName: string): number {
  return Math.min(Math.max(parseInt(cell.attribs[attributeName] ?? '', 10) || 1, 1), MAX_CELL_SPAN);
}

/** A merged cell repeats its text in every cell that it covers. */
function readTableGrid(table: Element): string[][] {
  const rows = selectElements(':scope > tr, :scope > * > tr', table);
  const grid: string[][] = rows.map(() => []);
  let cellCount = 0;
  rows.forEach((row, rowIndex) => {
    let columnIndex = 0;
    for (const cell of row.children
      .filter(isTag)
      .filter(({ name }) => name === 'td' || name === 'th')) {
      while (grid[rowIndex]?.[columnIndex] !== undefined) {
        columnIndex++;
      }
      const text = getElementText(cell);
      const endIndex = columnIndex + getSpan(cell, 'colspan');
      for (const gridRow of grid.slice(rowIndex, rowIndex + getSpan(cell, 'rowspan'))) {
        gridRow.length = Math.max(gridRow.length, endIndex);
        gridRow.fill(text, columnIndex, endIndex);
        cellCount += endIndex - columnIndex;
      }
      if (cellCount > MAX_CELL_COUNT) {
        throw new UserError('network.error.tableTooLarge', { limit: MAX_CELL_COUNT });
      }
    }
  });
  return grid;
}

export function extractTable(
  html: string,
  selector: string,
  tableNumber: number,
  hasHeader: boolean,
): Table {
  const tables = selectElements(selector, parseDocument(html)).flatMap((element) =>
    element.name === 'table' ? [element] : selectElements('table', element),
  );
  const table = tables[tableNumber - 1];
  if (!table) {
    throw new UserError('network.error.tableNotFound', { tableNumber, count: tables.length });
  }
  return convertGridToTable(readTableGrid(table), { hasHeader });
}

function getBaseUrl(document: Document, pageUrl: string | undefined): string | undefined {
  const baseReference = selectElements('base[href]', document)[0]?.attribs.href;
  return baseReference ? resolveUrl(baseReference, pageUrl) : pageUrl;
}

export function extractLinks(html: string, selector: string, pageUrl: string | undefined): Table {
  const document = parseDocument(html);
  const baseUrl = getBaseUrl(document, pageUrl);
  const rows = selectElements(selector, document).flatMap((link) => {
    const reference = link.attribs.href?.trim();
    return reference && !/^(#|javascript:)/i.test(reference)
      ? [{ text: getElementText(link), url: resolveUrl(reference, baseUrl) }]
      : [];
  });
  return createTable(['text', 'url'], rows);
}

export function extractMetadata(html: string, pageUrl: string): ValueObject {
  const document = parseDocument(html);
  const findAttribute = (selector: string, name: string): string =>
    selectElements(selector, document)[0]?.attribs[name]?.trim() ?? '';
  const findMeta = (...names: string[]): string =>
    names
      .map((name) => findAttribute(`meta[property="${name}"], meta[name="${name}" i]`, 'content'))
      .find(Boolean) ?? '';
  const resolveLink = (reference: string): string =>
    reference && resolveUrl(reference, getBaseUrl(document, pageUrl));
  return {
    title: findMeta('og:title') || (selectElements('title', document).map(getElementText)[0] ?? ''),
    description: findMeta('og:description', 'description'),
    siteName: findMeta('og:site_name'),
    author: findMeta('author'),
    publishedAt: findMeta('article:published_time'),
    language: findAttribute('html', 'lang'),
    imageUrl: resolveLink(findMeta('og:image', 'twitter:image')),
    url: resolveLink(findAttribute('link[rel=canonical]', 'href')) || pageUrl,
  };
}

export interface FeedItem {
  id: string;
  title: string;
  url: string;
  summary: string;
  publishedAtMs: number | undefined;
}

/** Returns the first maxItemCount items whose id is not in skippedIds. */
export function readFeedItems(
  xml: string,
  feedUrl: string,
  skippedIds: ReadonlySet<unknown>,
  maxItemCount: number,
): FeedItem[] {
  const feed = parseFeed(xml, { xmlMode: true });
  if (!feed) {
    throw new UserError('network.error.notFeed');
  }
  return feed.items
    .map((item) => ({ ...item, id: item.id ?? `${item.link ?? ''} ${item.title ?? ''}` }))
    .filter(({ id }) => !skippedIds.has(id))
    .slice(0, maxItemCount)
    .map(({ id, title = '', link = '', description = '', pubDate }) => ({
      id,
      title,
      url: link && resolveUrl(link, feedUrl),
      summary: convertHtmlToText(description),
      publishedAtMs: pubDate?.getTime() || undefined,
    }));
}
