import type { Connector } from '../../connector-schema';
import { DATE_RANGE, defineCandle } from './shared';

export const moex: Connector = {
  id: 'moex',
  name: 'Moscow Exchange',
  color: '#C8102E',
  keywords: 'moex stock',
  docsUrl: 'https://iss.moex.com/iss/reference/',
  baseUrl: 'https://iss.moex.com/iss',
  auth: { type: 'none' },
  // In this format the second item of the answer holds each table as a list of objects.
  query: { 'iss.json': 'extended', 'iss.meta': 'off' },
  test: { request: 'GET /engines.json' },
  operations: {
    searchSymbols: {
      request: 'GET /securities.json',
      params: { query: 'text' },
      sentence: '{query}',
      query: { q: '{query}' },
      items: '1.securities',
      output: { symbol: ['secid', 'MOEX'], name: ['shortname', 'MoscowExchange'] },
    },
    getDetails: {
      request: 'GET /securities/{symbol}.json',
      params: { symbol: { type: 'id', example: 'MOEX' } },
      sentence: 'for {symbol}',
      items: '1.description',
      output: { name: ['name', 'ISIN'], value: ['value', 'RU000A0JR4A1'] },
    },
    listPrices: {
      request: 'GET /engines/stock/markets/shares/boards/{boardId}/securities.json',
      params: { boardId: { type: 'id', default: 'TQBR' } },
      items: '1.marketdata',
      output: { symbol: ['SECID', 'MOEX'], price: ['LAST', 201.5] },
    },
    listCandles: {
      request: 'GET /engines/stock/markets/shares/securities/{symbol}/candles.json',
      params: {
        symbol: { type: 'id', example: 'MOEX' },
        ...DATE_RANGE,
        interval: { type: 'choice', options: { day: 24, minute: 1, hour: 60, week: 7 } },
      },
      sentence: 'for {symbol}',
      query: { from: '{start|date}', till: '{end|date}', interval: '{interval}', start: '{$page}' },
      items: '1.candles',
      paging: { type: 'offset', pageSize: 500 },
      output: defineCandle(['begin', '2027-01-08 00:00:00'], ['open', 'high', 'low', 'close']),
    },
  },
};
