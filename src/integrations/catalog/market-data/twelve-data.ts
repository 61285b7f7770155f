import type { Connector } from '../../connector-schema';
import { defineItemLimit } from '../item-limit';
import { CURRENCY, STOCK, defineCandle } from './shared';

export const twelveData: Connector = {
  id: 'twelveData',
  name: 'Twelve Data',
  color: '#2563EB',
  keywords: 'stock forex',
  docsUrl: 'https://twelvedata.com/docs',
  credentialsUrl: 'https://twelvedata.com/account/api-keys',
  baseUrl: 'https://api.twelvedata.com',
  fields: { apiKey: 'secret' },
  auth: { type: 'query', query: { apikey: '{apiKey}' } },
  errors: {
    when: [{ path: 'status', equals: 'error' }],
    unauthorized: [{ path: 'code', equals: 401 }],
  },
  test: { request: 'GET /api_usage' },
  operations: {
    getPrice: {
      request: 'GET /price',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol}' },
      output: ['price', 228.5],
    },
    getQuote: {
      request: 'GET /quote',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol}' },
      output: {
        price: ['close', 228.5],
        changePercent: ['percent_change', 1.2],
        isMarketOpen: ['is_market_open', true],
      },
    },
    listCandles: {
      request: 'GET /time_series',
      params: {
        symbol: STOCK,
        interval: {
          type: 'choice',
          options: { day: '1day', minute: '1min', hour: '1h', week: '1week' },
        },
        maxItems: defineItemLimit(5000),
      },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol}', interval: '{interval}', outputsize: '{maxItems}' },
      items: 'values',
      output: defineCandle(['datetime', '2027-01-08'], ['open', 'high', 'low', 'close']),
    },
    getExchangeRate: {
      request: 'GET /exchange_rate',
      params: { fromCurrency: CURRENCY, toCurrency: CURRENCY },
      sentence: 'from {fromCurrency} to {toCurrency}',
      query: { symbol: '{fromCurrency}/{toCurrency}' },
      output: ['rate', 0.92],
    },
  },
};
