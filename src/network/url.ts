import { URL } from 'whatwg-url-minimum';
import type { ResolvedSegment } from '../engine/expressions/template';
import { UserError } from '../i18n/user-error';
import { convertToText, createValueError } from '../macro/values/conversion';
import type { Value } from '../macro/values/value';

export type ParsedUrl = InstanceType<typeof URL>;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
const AUTHORITY_PATTERN = /^([a-z][a-z\d+.-]*:\/\/)?[^/\\?#]*$/i;

export function encodeUrlComponent(text: string): string {
  // A lone surrogate would make encodeURIComponent throw.
  return encodeURIComponent(text.replace(/\p{Surrogate}/gu, '\uFFFD'));
}

function encodeValue(precedingText: string, value: Value): string {
  const text = convertToText(value);
  if (AUTHORITY_PATTERN.test(precedingText)) {
    // After `example.com`, a value could extend the host name; it may only start a component.
    if (!/[/:.-]$/.test(precedingText) || !/^[\w.-]+(:\d+)?$/.test(text)) {
      throw createValueError('network.error.variableInHost', value);
    }
    return text;
  }
  if (!/[?#]/.test(precedingText) && /^\.+$/.test(text)) {
    throw createValueError('network.error.dotsInPath', value);
  }
  return encodeUrlComponent(text);
}

/** A leading value supplies the base. Later values are percent-encoded and cannot leave it. */
export function joinUrlSegments(segments: ResolvedSegment[]): string {
  let url = '';
  for (const segment of segments) {
    if (segment.type === 'literal') {
      url = (url + segment.text).trimStart();
    } else {
      url += url === '' ? convertToText(segment.value).trim() : encodeValue(url, segment.value);
    }
  }
  return url.trim();
}

/** An address without a scheme takes the first of schemes. */
export function parseUrl(text: string, schemes = ['https', 'http']): ParsedUrl {
  const url = URL.parse(SCHEME_PATTERN.test(text) ? text : `${schemes[0]}://${text}`);
  if (!url || !schemes.includes(url.protocol.slice(0, -1))) {
    throw new UserError('network.error.invalidUrl', { scheme: `${schemes[0]}://` });
  }
  return url;
}

/** Returns reference unchanged when it cannot be resolved. */
export function resolveUrl(reference: string, baseUrl: string | undefined): string {
  return URL.parse(reference, baseUrl)?.href ?? reference;
}

/** A list value repeats its name. */
export function encodeQuery(pairs: [string, Value][]): string {
  return pairs
    .flatMap(([name, value]) =>
      [value]
        .flat()
        .map((item) => `${encodeUrlComponent(name)}=${encodeUrlComponent(convertToText(item))}`),
    )
    .join('&');
}

export function appendQuery(address: string, pairs: [string, Value][]): string {
  const url = parseUrl(address);
  url.search = [url.search.slice(1), encodeQuery(pairs)].filter(Boolean).join('&');
  return url.href;
}
