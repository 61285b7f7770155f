import type { Connector } from '../../connector-schema';
import { CURRENCY, DATE_RANGE } from './shared';

export const nbp: Connector = {
  id: 'nbp',
  name: 'Narodowy Bank Polski',
  color: '#00695F',
  keywords: 'nbp pln forex',
  docsUrl: 'https://api.nbp.pl/en.html',
  baseUrl: 'https://api.nbp.pl/api',
  auth: { type: 'none' },
  query: { format: 'json' },
  test: { request: 'GET /exchangerates/tables/A/' },
  operations: {
    listExchangeRates: {
      request: 'GET /exchangerates/tables/{table}/',
      params: { table: { type: 'choice', options: ['A', 'B'] } },
      items: '0.rates',
      output: { currency: ['code', 'USD'], rate: ['mid', 3.98] },
    },
    getHistory: {
      request: 'GET /exchangerates/rates/{table}/{currency|upper}/{start|date}/{end|date}/',
      params: {
        currency: CURRENCY,
        ...DATE_RANGE,
        table: { type: 'choice', options: ['A', 'B'], isAdvanced: true },
      },
      sentence: 'for {currency}',
      items: 'rates',
      output: { date: ['effectiveDate', '2027-01-08'], rate: ['mid', 3.98] },
    },
    listMetalPrices: {
      request: 'GET /cenyzlota/{start|date}/{end|date}/',
      params: DATE_RANGE,
      items: '',
      output: { date: ['data', '2027-01-08'], price: ['cena', 412.5] },
    },
  },
};
