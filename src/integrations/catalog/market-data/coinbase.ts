import type { Connector } from '../../connector-schema';
import { CURRENCY } from './shared';

export const coinbase: Connector = {
  id: 'coinbase',
  name: 'Coinbase',
  icon: 'coinbase',
  keywords: 'crypto bitcoin',
  docsUrl: 'https://docs.cdp.coinbase.com/coinbase-app/track-apis/prices',
  baseUrl: 'https://api.coinbase.com/v2',
  auth: { type: 'none' },
  test: { request: 'GET /time' },
  operations: {
    getPrice: {
      request: 'GET /prices/{symbol|upper}/spot',
      params: { symbol: { type: 'id', example: 'BTC-USD' } },
      sentence: 'for {symbol}',
      output: ['data.amount', 67187.5],
    },
    listExchangeRates: {
      request: 'GET /exchange-rates',
      params: { currency: CURRENCY },
      sentence: 'for {currency}',
      query: { currency: '{currency|upper}' },
      entries: 'data.rates',
      output: { currency: ['$key', 'EUR'], rate: ['', 0.92] },
    },
    listCurrencies: {
      request: 'GET /currencies',
      items: 'data',
      output: { currency: ['id', 'EUR'], name: ['name', 'Euro'] },
    },
  },
};
