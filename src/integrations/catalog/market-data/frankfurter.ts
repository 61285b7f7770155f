import type { Connector } from '../../connector-schema';
import { CURRENCY } from './shared';

export const frankfurter: Connector = {
  id: 'frankfurter',
  name: 'Frankfurter',
  color: '#B4451F',
  keywords: 'forex',
  docsUrl: 'https://frankfurter.dev',
  baseUrl: 'https://api.frankfurter.dev/v2',
  auth: { type: 'none' },
  test: { request: 'GET /currencies' },
  operations: {
    getExchangeRate: {
      request: 'GET /rates',
      params: {
        fromCurrency: CURRENCY,
        toCurrency: CURRENCY,
        date: 'date?',
        provider: { type: 'id', example: 'ECB', isOptional: true, isAdvanced: true },
      },
      sentence: 'from {fromCurrency} to {toCurrency}',
      query: {
        base: '{fromCurrency|upper}',
        quotes: '{toCurrency|upper}',
        date: '{date|date}',
        providers: '{provider|upper}',
      },
      output: ['0.rate', 0.92],
    },
    listExchangeRates: {
      request: 'GET /rates',
      params: { currency: CURRENCY, date: 'date?' },
      sentence: 'for {currency}',
      query: { base: '{currency|upper}', date: '{date|date}' },
      items: '',
      output: { date: ['date', '2027-01-08'], currency: ['quote', 'EUR'], rate: ['rate', 0.92] },
    },
    listCurrencies: {
      request: 'GET /currencies',
      items: '',
      output: { currency: ['iso_code', 'EUR'], name: ['name', 'Euro'] },
    },
    listProviders: {
      request: 'GET /providers',
      items: '',
      output: { id: ['key', 'ECB'], name: ['name', 'European Central Bank'] },
    },
  },
};
