import type { Connector } from '../../connector-schema';
import { DATE_RANGE } from './shared';

export const monobank: Connector = {
  id: 'monobank',
  name: 'monobank',
  color: '#111114',
  keywords: 'uah bank',
  docsUrl: 'https://api.monobank.ua/docs/index.html',
  credentialsUrl: 'https://api.monobank.ua',
  baseUrl: 'https://api.monobank.ua',
  fields: { token: 'secret' },
  auth: { type: 'header', headers: { 'X-Token': '{token}' } },
  errors: { message: ['errorDescription'] },
  test: { request: 'GET /personal/client-info', account: 'name' },
  operations: {
    listExchangeRates: {
      request: 'GET /bank/currency',
      items: '',
      output: {
        fromCurrencyCode: ['currencyCodeA', 840],
        toCurrencyCode: ['currencyCodeB', 980],
        buyRate: ['rateBuy', 41.2],
        sellRate: ['rateSell', 41.7],
        crossRate: ['rateCross', 41.5],
      },
    },
    listAccounts: {
      request: 'GET /personal/client-info',
      items: 'accounts',
      output: {
        id: ['id', 'kKGVoZuHWz'],
        balanceInMinorUnits: ['balance', 1250000],
        currencyCode: ['currencyCode', 980],
      },
    },
    listTransactions: {
      request: 'GET /personal/statement/{accountId}/{start|unix}/{end|unix}',
      params: { accountId: { type: 'id', default: '0' }, ...DATE_RANGE },
      items: '',
      output: {
        time: ['time', 1767258000],
        description: ['description', 'Coffee'],
        amountInMinorUnits: ['amount', -9500],
      },
    },
  },
};
