import type { Connector } from '../../connector-schema';
import { CURRENCY, DATE_RANGE } from './shared';

export const ecb: Connector = {
  id: 'ecb',
  name: 'European Central Bank',
  color: '#003299',
  keywords: 'ecb euro forex',
  docsUrl: 'https://data.ecb.europa.eu/help/api/data',
  baseUrl: 'https://data-api.ecb.europa.eu/service/data/EXR',
  auth: { type: 'none' },
  query: { format: 'csvdata', detail: 'dataonly' },
  test: { request: 'GET /D.USD.EUR.SP00.A', query: { lastNObservations: 1 }, response: 'csv' },
  operations: {
    getExchangeRate: {
      request: 'GET /D.{currency|upper}.EUR.SP00.A',
      params: { currency: CURRENCY },
      sentence: 'for {currency}',
      query: { lastNObservations: 1 },
      response: 'csv',
      output: { date: ['0.TIME_PERIOD', '2027-01-08'], rate: ['0.OBS_VALUE', 1.089] },
    },
    listExchangeRates: {
      request: 'GET https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml',
      response: 'xml',
      items: 'Envelope.Cube.Cube.Cube',
      output: { currency: ['_currency', 'USD'], rate: ['_rate', 1.089] },
    },
    getHistory: {
      request: 'GET /D.{currency|upper}.EUR.SP00.A',
      params: { currency: CURRENCY, ...DATE_RANGE },
      sentence: 'for {currency}',
      query: { startPeriod: '{start|date}', endPeriod: '{end|date}' },
      response: 'csv',
      items: '',
      output: { date: ['TIME_PERIOD', '2027-01-08'], rate: ['OBS_VALUE', 1.089] },
    },
  },
};
