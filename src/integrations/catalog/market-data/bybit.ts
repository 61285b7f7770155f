import type { Connector, ParamOptions } from '../../connector-schema';
import { defineItemLimit } from '../item-limit';
import { CRYPTO_PAIR, defineCandle, defineOrderBook } from './shared';

const MARKET: ParamOptions = { type: 'choice', options: ['spot', 'linear', 'inverse'] };

export const bybit: Connector = {
  id: 'bybit',
  name: 'Bybit',
  color: '#9A6700',
  keywords: 'crypto bitcoin',
  docsUrl: 'https://bybit-exchange.github.io/docs/v5/market/tickers',
  baseUrl: 'https://api.bybit.com/v5/market',
  auth: { type: 'none' },
  errors: { when: [{ path: 'retCode' }], message: ['retMsg'] },
  test: { request: 'GET /time' },
  operations: {
    getQuote: {
      request: 'GET /tickers',
      params: { symbol: CRYPTO_PAIR, market: MARKET },
      sentence: 'for {symbol}',
      query: { category: '{market}', symbol: '{symbol|upper}' },
      output: {
        price: ['result.list.0.lastPrice', 67187.5],
        high: ['result.list.0.highPrice24h', 68000],
        low: ['result.list.0.lowPrice24h', 66000],
      },
    },
    listCandles: {
      request: 'GET /kline',
      params: {
        symbol: CRYPTO_PAIR,
        market: MARKET,
        interval: { type: 'choice', options: { day: 'D', minute: '1', hour: '60', week: 'W' } },
        maxItems: defineItemLimit(200),
      },
      sentence: 'for {symbol}',
      query: {
        category: '{market}',
        symbol: '{symbol|upper}',
        interval: '{interval}',
        limit: '{maxItems}',
      },
      items: 'result.list',
      output: defineCandle(['0', 1767258000000], ['1', '2', '3', '4']),
    },
    getOrderBook: {
      request: 'GET /orderbook',
      params: { symbol: CRYPTO_PAIR, market: MARKET },
      sentence: 'for {symbol}',
      query: { category: '{market}', symbol: '{symbol|upper}', limit: 20 },
      output: defineOrderBook('result.b', 'result.a'),
    },
  },
};
