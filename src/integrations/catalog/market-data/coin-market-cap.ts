import type { Connector } from '../../connector-schema';
import { CURRENCY } from './shared';

export const coinMarketCap: Connector = {
  id: 'coinMarketCap',
  name: 'CoinMarketCap',
  icon: 'coinmarketcap',
  keywords: 'crypto bitcoin',
  docsUrl: 'https://coinmarketcap.com/api/documentation/v1/',
  credentialsUrl: 'https://pro.coinmarketcap.com/account',
  baseUrl: 'https://pro-api.coinmarketcap.com',
  fields: { apiKey: 'secret' },
  auth: { type: 'header', headers: { 'X-CMC_PRO_API_KEY': '{apiKey}' } },
  errors: { when: [{ path: 'status.error_code' }], message: ['status.error_message'] },
  test: { request: 'GET /v1/key/info' },
  operations: {
    getQuote: {
      request: 'GET /v2/cryptocurrency/quotes/latest',
      params: { symbol: { type: 'id', example: 'BTC' }, currency: CURRENCY },
      sentence: 'for {symbol} in {currency}',
      query: { symbol: '{symbol|upper}', convert: '{currency|upper}' },
      output: {
        price: ['data.$first.0.quote.$first.price', 67187.5],
        changePercent: ['data.$first.0.quote.$first.percent_change_24h', 1.2],
      },
    },
    listCoins: {
      request: 'GET /v1/cryptocurrency/listings/latest',
      params: { currency: CURRENCY },
      query: { convert: '{currency|upper}', limit: 100, start: '{$page}' },
      items: 'data',
      paging: { type: 'offset', pageSize: 100, start: 1 },
      output: {
        symbol: ['symbol', 'BTC'],
        name: ['name', 'Bitcoin'],
        price: ['quote.$first.price', 67187.5],
      },
    },
    getDetails: {
      request: 'GET /v2/cryptocurrency/info',
      params: { symbol: { type: 'id', example: 'BTC' } },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}' },
      output: {
        name: ['data.$first.0.name', 'Bitcoin'],
        description: ['data.$first.0.description', 'A cryptocurrency'],
      },
    },
    searchCoins: {
      request: 'GET /v1/cryptocurrency/map',
      params: { symbol: { type: 'id', example: 'BTC' } },
      sentence: '{symbol}',
      query: { symbol: '{symbol|upper}' },
      items: 'data',
      output: { id: ['id', 1], name: ['name', 'Bitcoin'] },
    },
  },
};
