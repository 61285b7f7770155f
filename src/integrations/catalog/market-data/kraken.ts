import type { Connector, ParamOptions } from '../../connector-schema';
import { defineCandle, defineOrderBook } from './shared';

const PAIR: ParamOptions = { type: 'id', example: 'XBTUSD' };

export const kraken: Connector = {
  id: 'kraken',
  name: 'Kraken',
  color: '#5741D9',
  keywords: 'crypto bitcoin',
  docsUrl: 'https://docs.kraken.com/api-reference/market-data/get-ohlc-data',
  baseUrl: 'https://api.kraken.com/0/public',
  auth: { type: 'none' },
  errors: { when: [{ path: 'error' }], message: ['error.0'] },
  test: { request: 'GET /Time' },
  operations: {
    getQuote: {
      request: 'GET /Ticker',
      params: { symbol: PAIR },
      sentence: 'for {symbol}',
      query: { pair: '{symbol|upper}' },
      output: {
        price: ['result.$first.c.0', 67187.5],
        high: ['result.$first.h.1', 68000],
        low: ['result.$first.l.1', 66000],
      },
    },
    listCandles: {
      request: 'GET /OHLC',
      params: {
        symbol: PAIR,
        interval: { type: 'choice', options: { day: 1440, minute: 1, hour: 60, week: 10080 } },
      },
      sentence: 'for {symbol}',
      query: { pair: '{symbol|upper}', interval: '{interval}' },
      items: 'result.$first',
      output: defineCandle(['0', 1767258000], ['1', '2', '3', '4']),
    },
    getOrderBook: {
      request: 'GET /Depth',
      params: { symbol: PAIR },
      sentence: 'for {symbol}',
      query: { pair: '{symbol|upper}', count: 20 },
      output: defineOrderBook('result.$first.bids', 'result.$first.asks'),
    },
    listSymbols: {
      request: 'GET /AssetPairs',
      entries: 'result',
      output: { symbol: ['altname', 'XBTUSD'], name: ['wsname', 'XBT/USD'] },
    },
  },
};
