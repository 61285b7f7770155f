import type { Connector } from '../../connector-schema';
import { CURRENCY, STOCK, defineCandle } from './shared';

export const alphaVantage: Connector = {
  id: 'alphaVantage',
  name: 'Alpha Vantage',
  color: '#1E7F6B',
  keywords: 'stock forex',
  docsUrl: 'https://www.alphavantage.co/documentation/',
  credentialsUrl: 'https://www.alphavantage.co/support/#api-key',
  baseUrl: 'https://www.alphavantage.co/query',
  fields: { apiKey: 'secret' },
  auth: { type: 'query', query: { apikey: '{apiKey}' } },
  errors: {
    when: [
      { path: '["Error Message"]' },
      { path: 'Information' },
      { path: 'Note' },
      // The answer to an unknown symbol.
      { path: '["Global Quote"]', equals: {} },
    ],
    message: ['["Error Message"]', 'Information', 'Note'],
  },
  test: { request: 'GET .', query: { function: 'GLOBAL_QUOTE', symbol: 'IBM' } },
  operations: {
    getQuote: {
      request: 'GET .',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      query: { function: 'GLOBAL_QUOTE', symbol: '{symbol}' },
      output: {
        price: ['["Global Quote"].["05. price"]', 228.5],
        change: ['["Global Quote"].["09. change"]', 1.2],
      },
    },
    listCandles: {
      request: 'GET .',
      params: { symbol: STOCK },
      sentence: 'for {symbol}',
      query: { function: 'TIME_SERIES_DAILY', symbol: '{symbol}' },
      entries: '["Time Series (Daily)"]',
      output: defineCandle(
        ['$key', '2027-01-08'],
        ['["1. open"]', '["2. high"]', '["3. low"]', '["4. close"]'],
      ),
    },
    getExchangeRate: {
      request: 'GET .',
      params: { fromCurrency: CURRENCY, toCurrency: CURRENCY },
      sentence: 'from {fromCurrency} to {toCurrency}',
      query: {
        function: 'CURRENCY_EXCHANGE_RATE',
        from_currency: '{fromCurrency}',
        to_currency: '{toCurrency}',
      },
      output: ['["Realtime Currency Exchange Rate"].["5. Exchange Rate"]', 0.92],
    },
    searchSymbols: {
      request: 'GET .',
      params: { query: 'text' },
      sentence: '{query}',
      query: { function: 'SYMBOL_SEARCH', keywords: '{query}' },
      items: 'bestMatches',
      output: {
        symbol: ['["1. symbol"]', 'IBM'],
        name: ['["2. name"]', 'International Business Machines'],
      },
    },
  },
};
