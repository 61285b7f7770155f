import type { Connector } from '../../connector-schema';
import { SAMPLE_DATE, OPTIONAL_ID } from './shared';

export const ynab: Connector = {
  id: 'ynab',
  name: 'YNAB',
  color: '#3B5EDA',
  keywords: 'You Need A Budget',
  docsUrl: 'https://api.ynab.com/',
  credentialsUrl: 'https://app.ynab.com/settings/developer',
  baseUrl: 'https://api.ynab.com/v1',
  fields: {
    token: { type: 'secret', label: 'accessToken' },
    planId: { type: 'text', default: 'last-used' },
  },
  auth: { type: 'bearer' },
  errors: { message: ['error.detail'] },
  test: { request: 'GET /user' },
  operations: {
    createTransaction: {
      request: 'POST /plans/{planId}/transactions',
      params: {
        amount: { type: 'number', min: 0, example: 12.5 },
        type: { type: 'choice', options: { expense: false, income: true } },
        accountId: 'id',
        payee: 'text?',
        notes: 'text?',
        date: 'date?',
        categoryId: OPTIONAL_ID,
      },
      sentence: '{amount}',
      json: {
        transaction: {
          account_id: '{accountId}',
          amount: {
            $if: 'type',
            then: '{amount|times:1000|round}',
            else: '{amount|times:-1000|round}',
          },
          date: { $if: 'date', then: '{date|date}', else: '{$now|date}' },
          payee_name: '{payee}',
          memo: '{notes}',
          category_id: '{categoryId}',
        },
      },
      output: { id: ['data.transaction.id', '7d0e5b1f-0c52-4a7b-9a51-3c2e8f6d1a90'] },
    },
    listTransactions: {
      request: 'GET /plans/{planId}/transactions',
      params: { since: 'date' },
      sentence: 'from {since}',
      query: { since_date: '{since|date}' },
      items: 'data.transactions',
      output: {
        id: ['id', '7d0e5b1f-0c52-4a7b-9a51-3c2e8f6d1a90'],
        date: ['date', SAMPLE_DATE],
        amountMilliunits: ['amount', -12500],
        payee: ['payee_name', 'Bakery'],
        category: ['category_name', 'Groceries'],
      },
    },
    listAccounts: {
      request: 'GET /plans/{planId}/accounts',
      items: 'data.accounts',
      output: {
        id: ['id', '41de0c7a-52b9-4f06-8d13-6e9b2a7f5c48'],
        name: ['name', 'Cash'],
        balanceMilliunits: ['balance', 240000],
      },
    },
    listCategories: {
      request: 'GET /plans/{planId}/months/current',
      items: 'data.month.categories',
      output: {
        id: ['id', '9a513c2e-7d0e-4a7b-8f6d-1a905b1f0c52'],
        name: ['name', 'Groceries'],
        balanceMilliunits: ['balance', 87500],
      },
    },
    listPlans: {
      request: 'GET /plans',
      items: 'data.plans',
      output: { id: ['id', '6e9b2a7f-52b9-4f06-8d13-5c480c7a41de'], name: ['name', 'Family'] },
    },
  },
};
