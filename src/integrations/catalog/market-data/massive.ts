import type { Connector, Paging } from '../../connector-schema';
import { DATE_RANGE, STOCK, defineCandle } from './shared';

const PAGING: Paging = { type: 'url', next: 'next_url' };

export const massive: Connector = {
  id: 'massive',
  name: 'Massive',
  color: '#1F2937',
  keywords: 'polygon stock',
  docsUrl: 'https://massive.com/docs',
  credentialsUrl: 'https://massive.com/dashboard/keys',
  baseUrl: 'https://api.massive.com',
  fields: { apiKey: 'secret' },
  auth: { type: 'bearer', token: '{apiKey}' },
  test: { request: 'GET /v1/marketstatus/now' },
  operations: {
    listCandles: {
      request: 'GET /v2/aggs/ticker/{symbol|upper}/range/1/{interval}/{start|date}/{end|date}',
      params: {
        symbol: STOCK,
        ...DATE_RANGE,
        interval: {
          type: 'choice',
          options: { day: 'day', minute: 'minute', hour: 'hour', week: 'week' },
        },
      },
      sentence: 'for {symbol}',
      items: 'results',
      paging: PAGING,
      output: defineCandle(['t', 1767258000000], ['o', 'h', 'l', 'c']),
    },
    getDetails: {
      request: 'GET /v3/reference/tickers/{symbol|upper}',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      output: {
        name: ['results.name', 'International Business Machines'],
        description: ['results.description', 'A technology company'],
        marketCap: ['results.market_cap', 212000000000],
      },
    },
    searchSymbols: {
      request: 'GET /v3/reference/tickers',
      params: { query: 'text' },
      sentence: '{query}',
      query: { search: '{query}', limit: 1000 },
      items: 'results',
      paging: PAGING,
      output: { symbol: ['ticker', 'IBM'], name: ['name', 'International Business Machines'] },
    },
    searchNews: {
      request: 'GET /v2/reference/news',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      query: { ticker: '{symbol|upper}', limit: 1000 },
      items: 'results',
      paging: PAGING,
      output: {
        title: ['title', 'Results beat forecasts'],
        url: ['article_url', 'https://example.com/news'],
        publishedAt: ['published_utc', '2027-01-08T14:30:00Z'],
      },
    },
  },
};
