import type { Connector } from '../../connector-schema';
import { defineOrderBook } from './shared';

export const whitebit: Connector = {
  id: 'whitebit',
  name: 'WhiteBIT',
  color: '#1F2937',
  keywords: 'crypto bitcoin',
  docsUrl: 'https://docs.whitebit.com/public/http-v4/',
  baseUrl: 'https://whitebit.com/api/v4/public',
  auth: { type: 'none' },
  test: { request: 'GET /ping' },
  operations: {
    listPrices: {
      request: 'GET /ticker',
      entries: '',
      output: {
        symbol: ['$key', 'BTC_USDT'],
        price: ['last_price', 67187.5],
        changePercent: ['change', 1.2],
      },
    },
    listSymbols: {
      request: 'GET /markets',
      items: '',
      output: { symbol: ['name', 'BTC_USDT'], type: ['type', 'spot'] },
    },
    getOrderBook: {
      request: 'GET /orderbook/{symbol|upper}',
      params: { symbol: { type: 'id', example: 'BTC_USDT' } },
      sentence: 'for {symbol}',
      query: { limit: 20 },
      output: defineOrderBook('bids', 'asks'),
    },
    listTrades: {
      request: 'GET /trades/{symbol|upper}',
      params: { symbol: { type: 'id', example: 'BTC_USDT' } },
      sentence: 'for {symbol}',
      items: '',
      output: {
        time: ['trade_timestamp', 1767258000],
        price: ['price', 67187.5],
        side: ['type', 'buy'],
      },
    },
  },
};
