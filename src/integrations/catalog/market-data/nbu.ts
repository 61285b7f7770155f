import type { Connector } from '../../connector-schema';
import { CURRENCY, DATE_RANGE } from './shared';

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
    getHistory: {
      request: 'GET /NBU_Exchange/exchange_site?json',
      params: { currency: CURRENCY, ...DATE_RANGE },
      sentence: 'for {currency}',
      query: {
        valcode: '{currency|lower}',
        start: '{start|format:yyyyMMdd}',
        end: '{end|format:yyyyMMdd}',
      },
      items: '',
      output: { date: ['exchangedate', '08.01.2027'], rate: ['rate_per_unit', 41.5] },
    },
  },
};
