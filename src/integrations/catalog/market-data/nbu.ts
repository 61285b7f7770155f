import type { Connector } from '../../connector-schema';
import { CURRENCY } from './shared';

export const nbu: Connector = {
  id: 'nbu',
  name: 'National Bank of Ukraine',
  color: '#007B47',
  keywords: 'nbu uah forex',
  docsUrl: 'https://bank.gov.ua/en/open-data/api-dev',
  baseUrl: 'https://bank.gov.ua',
  auth: { type: 'none' },
  test: { request: 'GET /NBUStatService/v1/statdirectory/exchange?json' },
  operations: {
    getExchangeRate: {
      request: 'GET /NBUStatService/v1/statdirectory/exchange?json',
      params: { currency: CURRENCY, date: 'date?' },
      sentence: 'for {currency}',
      query: { valcode: '{currency|upper}', date: '{date|format:yyyyMMdd}' },
      output: ['0.rate', 41.5],
    },
    listExchangeRates: {
      request: 'GET /NBUStatService/v1/statdirectory/exchange?json',
      params: { date: 'date?' },
      query: { date: '{date|format:yyyyMMdd}' },
      items: '',
      output: { currency: ['cc', 'USD'], rate: ['rate', 41.5] },
    },
  },
};
