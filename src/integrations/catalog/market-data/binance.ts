import type { Connector } from '../../connector-schema';
import { defineItemLimit } from '../item-limit';
import { CRYPTO_PAIR, defineCandle, defineOrderBook } from './shared';

export const binance: Connector = {
  id: 'binance',
  name: 'Binance',
  icon: 'binance',
  keywords: 'crypto bitcoin',
  docsUrl:
    'https://developers.binance.com/docs/binance-spot-api-docs/rest-api/market-data-endpoints',
  baseUrl: 'https://api.binance.com/api/v3',
  auth: { type: 'none' },
  errors: { message: ['msg'] },
  test: { request: 'GET /ping' },
  operations: {
    getPrice: {
      request: 'GET /ticker/price',
      params: { symbol: CRYPTO_PAIR },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}' },
      output: ['price', 67187.5],
    },
    getQuote: {
      request: 'GET /ticker/24hr',
      params: { symbol: CRYPTO_PAIR },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}' },
      output: {
        price: ['lastPrice', 67187.5],
        changePercent: ['priceChangePercent', 1.2],
        high: ['highPrice', 68000],
        low: ['lowPrice', 66000],
        volume: ['volume', 8913.3],
      },
    },
    listCandles: {
      request: 'GET /klines',
      params: {
        symbol: CRYPTO_PAIR,
        interval: { type: 'choice', options: ['1d', '1m', '5m', '15m', '1h', '4h', '1w'] },
        maxItems: defineItemLimit(1000),
      },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}', interval: '{interval}', limit: '{maxItems}' },
      items: '',
      output: defineCandle(['0', 1767258000000], ['1', '2', '3', '4']),
    },
    getOrderBook: {
      request: 'GET /depth',
      params: { symbol: CRYPTO_PAIR },
      sentence: 'for {symbol}',
      query: { symbol: '{symbol|upper}', limit: 20 },
      output: defineOrderBook('bids', 'asks'),
    },
  },
};
