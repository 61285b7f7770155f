import type { Connector } from '../../connector-schema';
import { CURRENCY } from './shared';

export const openExchangeRates: Connector = {
  id: 'openExchangeRates',
  name: 'Open Exchange Rates',
  color: '#2D6CB5',
  keywords: 'forex',
  docsUrl: 'https://docs.openexchangerates.org/reference/api-introduction',
  credentialsUrl: 'https://openexchangerates.org/account/app-ids',
  baseUrl: 'https://openexchangerates.org/api',
  fields: { apiKey: 'secret' },
  auth: { type: 'query', query: { app_id: '{apiKey}' } },
  errors: { message: ['description'] },
  test: { request: 'GET /usage.json' },
  operations: {
    listExchangeRates: {
      request: 'GET /latest.json',
      params: { currency: { ...CURRENCY, isOptional: true } },
      query: { base: '{currency|upper}' },
      entries: 'rates',
      output: { currency: ['$key', 'EUR'], rate: ['', 0.92] },
    },
    getHistory: {
      request: 'GET /historical/{date|date}.json',
      params: { date: 'date' },
      sentence: 'on {date}',
      entries: 'rates',
      output: { currency: ['$key', 'EUR'], rate: ['', 0.92] },
    },
    listCurrencies: {
      request: 'GET /currencies.json',
      entries: '',
      output: { currency: ['$key', 'EUR'], name: ['', 'Euro'] },
    },
    convertAmount: {
      request: 'GET /convert/{amount}/{fromCurrency|upper}/{toCurrency|upper}',
      params: { amount: 'number', fromCurrency: CURRENCY, toCurrency: CURRENCY },
      sentence: '{amount} from {fromCurrency} to {toCurrency}',
      output: ['response', 92.1],
    },
  },
};
