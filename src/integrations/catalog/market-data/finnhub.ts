import type { Connector } from '../../connector-schema';
import { STOCK, DATE_RANGE } from './shared';

export const finnhub: Connector = {
  id: 'finnhub',
  name: 'Finnhub',
  color: '#168A3F',
  keywords: 'stock',
  docsUrl: 'https://finnhub.io/docs/api',
  credentialsUrl: 'https://finnhub.io/dashboard',
  baseUrl: 'https://finnhub.io/api/v1',
  fields: { apiKey: 'secret' },
  auth: { type: 'header', headers: { 'X-Finnhub-Token': '{apiKey}' } },
  test: { request: 'GET /stock/market-status', query: { exchange: 'US' } },
  operations: {
    // An unknown symbol gets zeros with status 200.
    getQuote: {
      request: 'GET /quote',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}' },
      errors: { when: [{ path: 'c', equals: 0 }] },
      output: {
        price: ['c', 228.5],
        changePercent: ['dp', 1.2],
        high: ['h', 230],
        low: ['l', 226],
      },
    },
    searchSymbols: {
      request: 'GET /search',
      params: { query: 'text' },
      sentence: '{query}',
      query: { q: '{query}' },
      items: 'result',
      output: { symbol: ['symbol', 'IBM'], name: ['description', 'INTL BUSINESS MACHINES'] },
    },
    // An unknown symbol gets an empty object with status 200.
    getDetails: {
      request: 'GET /stock/profile2',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}' },
      errors: { when: [{ path: '', equals: {} }] },
      output: {
        name: ['name', 'IBM'],
        currency: ['currency', 'USD'],
        industry: ['finnhubIndustry', 'Technology'],
      },
    },
    searchNews: {
      request: 'GET /company-news',
      params: { symbol: STOCK, ...DATE_RANGE },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}', from: '{start|date}', to: '{end|date}' },
      items: '',
      output: {
        title: ['headline', 'Results beat forecasts'],
        url: ['url', 'https://example.com/news'],
      },
    },
    listNews: {
      request: 'GET /news',
      query: { category: 'general' },
      items: '',
      output: {
        title: ['headline', 'Markets open higher'],
        url: ['url', 'https://example.com/news'],
      },
    },
  },
};
