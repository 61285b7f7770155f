import type { Connector } from '../../connector-schema';
import { ROW_MATCH, SAMPLE_FIELDS } from './shared';

export const supabase: Connector = {
  id: 'supabase',
  name: 'Supabase',
  icon: 'supabase',
  keywords: 'postgres',
  docsUrl: 'https://supabase.com/docs/guides/api',
  credentialsUrl: 'https://supabase.com/dashboard/project/_/settings/api-keys',
  baseUrl: '{serverUrl}/rest/v1',
  fields: { serverUrl: { type: 'url', example: 'https://abc.supabase.co' }, apiKey: 'secret' },
  auth: { type: 'header', headers: { apikey: '{apiKey}', Authorization: 'Bearer {apiKey}' } },
  headers: { Prefer: 'return=representation' },
  // The gateway validates every key type on this path. /rest/v1/ accepts secret keys only.
  test: { request: 'GET {serverUrl}/auth/v1/settings' },
  operations: {
    addRow: {
      request: 'POST /{table}',
      params: { table: 'id', fields: 'keyValue' },
      sentence: 'to {table}',
      json: '{fields}',
      output: ['0', SAMPLE_FIELDS],
    },
    listRows: {
      request: 'GET /{table}',
      params: { table: 'id' },
      sentence: 'in {table}',
      query: { limit: 1000, offset: '{$page}' },
      items: '',
      paging: { type: 'offset', pageSize: 1000 },
      output: ['', SAMPLE_FIELDS],
    },
    findRows: {
      request: 'GET /{table}?{column}=eq.{value}',
      params: { table: 'id', ...ROW_MATCH },
      sentence: 'in {table}',
      query: { limit: 1000, offset: '{$page}' },
      items: '',
      paging: { type: 'offset', pageSize: 1000 },
      output: ['', SAMPLE_FIELDS],
    },
    updateRows: {
      request: 'PATCH /{table}?{column}=eq.{value}',
      params: { table: 'id', ...ROW_MATCH, fields: 'keyValue' },
      sentence: 'in {table}',
      json: '{fields}',
      items: '',
      output: ['', SAMPLE_FIELDS],
    },
    deleteRows: {
      request: 'DELETE /{table}?{column}=eq.{value}',
      params: { table: 'id', ...ROW_MATCH },
      sentence: 'from {table}',
      items: '',
      output: ['', SAMPLE_FIELDS],
    },
  },
};
