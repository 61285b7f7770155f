import type { Connector } from '../../connector-schema';
import { COIN_ID, CURRENCY } from './shared';

export const coinGecko: Connector = {
  id: 'coinGecko',
  name: 'CoinGecko',
  color: '#3B8A2E',
  keywords: 'crypto bitcoin',
  docsUrl: 'https://docs.coingecko.com/v3.0.1/reference/introduction',
  credentialsUrl: 'https://www.coingecko.com/en/developers/dashboard',
  baseUrl: 'https://api.coingecko.com/api/v3',
  fields: { apiKey: 'secret' },
  auth: { type: 'header', headers: { 'x-cg-demo-api-key': '{apiKey}' } },
  errors: { message: ['status.error_message'] },
  test: { request: 'GET /ping' },
  operations: {
    getPrice: {
      request: 'GET /simple/price',
      params: { coinId: COIN_ID, currency: CURRENCY },
      sentence: 'for {coinId} in {currency}',
      query: { ids: '{coinId|lower}', vs_currencies: '{currency|lower}' },
      output: ['$first.$first', 67187.5],
    },
    listCoins: {
      request: 'GET /coins/markets',
      params: { currency: CURRENCY },
      query: { vs_currency: '{currency|lower}', per_page: 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: {
        id: ['id', 'bitcoin'],
        name: ['name', 'Bitcoin'],
        price: ['current_price', 67187.5],
        changePercent: ['price_change_percentage_24h', 1.2],
      },
    },
    listPrices: {
      request: 'GET /coins/{coinId|lower}/market_chart',
      params: {
        coinId: COIN_ID,
        currency: CURRENCY,
        dayCount: { type: 'integer', default: 7, min: 1 },
      },
      sentence: 'for {coinId}',
      query: { vs_currency: '{currency|lower}', days: '{dayCount}' },
      items: 'prices',
      output: { time: ['0', 1767258000000], price: ['1', 67187.5] },
    },
    searchCoins: {
      request: 'GET /search',
      params: { query: 'text' },
      sentence: '{query}',
      query: { query: '{query}' },
      items: 'coins',
      output: { id: ['id', 'bitcoin'], name: ['name', 'Bitcoin'], symbol: ['symbol', 'BTC'] },
    },
    listTrends: {
      request: 'GET /search/trending',
      items: 'coins',
      output: { id: ['item.id', 'bitcoin'], name: ['item.name', 'Bitcoin'] },
    },
  },
};
