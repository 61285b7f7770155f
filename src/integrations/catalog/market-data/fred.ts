import type { Connector } from '../../connector-schema';

export const fred: Connector = {
  id: 'fred',
  name: 'FRED',
  color: '#1B4F8A',
  keywords: 'federal reserve',
  docsUrl: 'https://fred.stlouisfed.org/docs/api/fred/',
  credentialsUrl: 'https://fredaccount.stlouisfed.org/apikeys',
  baseUrl: 'https://api.stlouisfed.org/fred',
  fields: { apiKey: 'secret' },
  auth: { type: 'query', query: { api_key: '{apiKey}' } },
  query: { file_type: 'json' },
  errors: { message: ['error_message'] },
  test: { request: 'GET /series', query: { series_id: 'GDP' } },
  operations: {
    getDetails: {
      request: 'GET /series',
      params: { symbol: { type: 'id', example: 'GDP' } },
      sentence: 'for {symbol}',
      query: { series_id: '{symbol}' },
      output: {
        title: ['seriess.0.title', 'Gross Domestic Product'],
        units: ['seriess.0.units', 'Billions of Dollars'],
      },
    },
    // value stays text, because a missing one is a dot.
    getHistory: {
      request: 'GET /series/observations',
      params: { symbol: { type: 'id', example: 'GDP' }, start: 'date?' },
      sentence: 'for {symbol}',
      query: {
        series_id: '{symbol}',
        observation_start: '{start|date}',
        sort_order: 'desc',
        limit: 1000,
        offset: '{$page}',
      },
      items: 'observations',
      paging: { type: 'offset', pageSize: 1000 },
      output: { date: ['date', '2026-07-01'], value: ['value', '30331.1'] },
    },
    searchSymbols: {
      request: 'GET /series/search',
      params: { query: 'text' },
      sentence: '{query}',
      query: { search_text: '{query}', limit: 100, offset: '{$page}' },
      items: 'seriess',
      paging: { type: 'offset', pageSize: 100 },
      output: { symbol: ['id', 'GDP'], name: ['title', 'Gross Domestic Product'] },
    },
  },
};
