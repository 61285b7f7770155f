import { convertToText, createValueError } from '../../macro/values/conversion';
import { getField, setField, type ValueObject } from '../../macro/values/value';
import * as urls from '../../network/url';
import { defineAction } from '../define-action';
import { defineKeyValueParam, defineListParam, defineTextParam } from '../params';
import { defineUrlParam } from './http-params';

export const parseUrl = defineAction({
  type: 'parseUrl',
  icon: 'link',
  params: { url: defineUrlParam() },
  output: {
    type: 'json',
    defaultName: 'address',
    mock: { scheme: 'https', host: '', port: 443, path: '/', query: {}, fragment: '', origin: '' },
  },
  example: { url: 'https://example.com/search?q=wren' },
  executeStep(params) {
    const url = urls.parseUrl(params.url);
    const query: ValueObject = {};
    url.searchParams.forEach((value, name) => {
      const earlierValue = getField(query, name);
      setField(query, name, earlierValue === undefined ? value : [earlierValue, value].flat());
    });
    const scheme = url.protocol.slice(0, -1);
    const port = Number(url.port) || (scheme === 'https' ? 443 : 80);
    return {
      scheme,
      host: url.hostname,
      port,
      path: url.pathname,
      query,
      fragment: url.hash.slice(1),
      origin: url.origin,
    };
  },
});

export const buildUrl = defineAction({
  type: 'buildUrl',
  icon: 'link',
  params: {
    url: defineUrlParam(),
    pathSegments: defineListParam({ defaultValue: [] }),
    query: defineKeyValueParam({ labelKey: 'network.param.query' }),
    fragment: defineTextParam({ defaultValue: '', isIdentifier: true, isAdvanced: true }),
  },
  output: { type: 'text', defaultName: 'address' },
  example: {
    url: 'https://example.com',
    pathSegments: ['search'],
    query: [{ key: 'q', value: 'wren & robin' }],
  },
  executeStep({ url: baseUrl, pathSegments, query, fragment }) {
    const url = urls.parseUrl(urls.appendQuery(baseUrl, query));
    for (const segment of pathSegments.map(convertToText)) {
      if (/^\.+$/.test(segment)) {
        throw createValueError('network.error.dotsInPath', segment);
      }
      url.pathname = `${url.pathname.replace(/\/$/, '')}/${urls.encodeUrlComponent(segment)}`;
    }
    url.hash = urls.encodeUrlComponent(fragment) || url.hash;
    return url.href;
  },
});
