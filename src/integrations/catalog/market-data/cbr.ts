import type { Connector } from '../../connector-schema';
import { DATE_RANGE } from './shared';

export const cbr: Connector = {
  id: 'cbr',
  name: 'Bank of Russia',
  color: '#0072BC',
  keywords: 'cbr rub forex',
  docsUrl: 'https://www.cbr.ru/development/SXML/',
  baseUrl: 'https://www.cbr.ru/scripts',
  auth: { type: 'none' },
  test: { request: 'GET /XML_daily.asp', response: 'xml', charset: 'windows-1251' },
  operations: {
    listExchangeRates: {
      request: 'GET /XML_daily.asp',
      params: { date: 'date?' },
      query: { date_req: '{date|format:dd/MM/yyyy}' },
      response: 'xml',
      charset: 'windows-1251',
      items: 'ValCurs.Valute',
      output: { id: ['_ID', 'R01235'], currency: ['CharCode', 'USD'], rate: ['VunitRate', 92.5] },
    },
    getHistory: {
      request: 'GET /XML_dynamic.asp',
      params: { currencyId: { type: 'id', example: 'R01235' }, ...DATE_RANGE },
      query: {
        VAL_NM_RQ: '{currencyId}',
        date_req1: '{start|format:dd/MM/yyyy}',
        date_req2: '{end|format:dd/MM/yyyy}',
      },
      response: 'xml',
      charset: 'windows-1251',
      items: 'ValCurs.Record',
      output: { date: ['_Date', '08.01.2027'], rate: ['VunitRate', 92.5] },
    },
    listMetalPrices: {
      request: 'GET /xml_metall.asp',
      params: DATE_RANGE,
      query: { date_req1: '{start|format:dd/MM/yyyy}', date_req2: '{end|format:dd/MM/yyyy}' },
      response: 'xml',
      charset: 'windows-1251',
      items: 'Metall.Record',
      output: { date: ['_Date', '08.01.2027'], metalCode: ['_Code', '1'], price: ['Sell', 8412.5] },
    },
  },
};
