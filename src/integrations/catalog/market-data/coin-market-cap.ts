import type { Connector } from '../../connector-schema';
import { COIN_ID, CURRENCY } from './shared';

export const coinMarketCap: Connector = {
  id: 'coinMarketCap',
  name: 'CoinMarketCap',
  icon: 'coinmarketcap',
  keywords: 'crypto bitcoin',
  docsUrl: 'https://coinmarketcap.com/api/documentation/',
  credentialsUrl: 'https://pro.coinmarketcap.com/account',
  baseUrl: 'https://pro-api.coinmarketcap.com',
  fields: { apiKey: 'secret' },
  auth: { type: 'header', headers: { 'X-CMC_PRO_API_KEY': '{apiKey}' } },
  errors: {
    // Some endpoints send the code as a string.
    unless: [{ path: 'status.error_code', equals: '0' }],
    when: [{ path: 'status.error_code' }],
    message: ['status.error_message'],
  },
  test: { request: 'GET /v1/key/info' },
  operations: {
    // Several coins can share a symbol, so a coin's id is its slug.
    getQuote: {
      request: 'GET /v3/cryptocurrency/quotes/latest',
      params: { coinId: COIN_ID, currency: CURRENCY },
      sentence: 'for {coinId} in {currency}',
      query: { slug: '{coinId|lower}', convert: '{currency|upper}' },
      output: {
        price: ['data.0.quote.0.price', 67187.5],
        changePercent: ['data.0.quote.0.percent_change_24h', 1.2],
      },
    },
    listCoins: {
      request: 'GET /v3/cryptocurrency/listings/latest',
      params: { currency: CURRENCY },
      query: { convert: '{currency|upper}', limit: 100, start: '{$page}' },
      items: 'data',
      paging: { type: 'offset', pageSize: 100, start: 1 },
      output: {
        id: ['slug', 'bitcoin'],
        symbol: ['symbol', 'BTC'],
        name: ['name', 'Bitcoin'],
        price: ['quote.0.price', 67187.5],
      },
    },
    getDetails: {
      request: 'GET /v2/cryptocurrency/info',
      params: { coinId: COIN_ID },
      sentence: 'for {coinId}',
      query: { slug: '{coinId|lower}' },
      output: {
        name: ['data.$first.name', 'Bitcoin'],
        description: ['data.$first.description', 'A cryptocurrency'],
      },
    },
    searchCoins: {
      request: 'GET /v1/cryptocurrency/map',
      params: { symbol: { type: 'id', example: 'BTC' } },
      sentence: '{symbol}',
      query: { symbol: '{symbol|upper}' },
      items: 'data',
      output: { id: ['slug', 'bitcoin'], name: ['name', 'Bitcoin'] },
    },
  },
};
