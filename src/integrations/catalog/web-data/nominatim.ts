import type { Connector } from '../../connector-schema';
import { defineItemLimit } from '../item-limit';
import { COORDINATES } from './shared';

export const nominatim: Connector = {
  id: 'nominatim',
  name: 'OpenStreetMap',
  icon: 'openstreetmap',
  keywords: 'nominatim osm geocode',
  docsUrl: 'https://nominatim.org/release-docs/latest/api/Overview/',
  baseUrl: 'https://nominatim.openstreetmap.org',
  auth: { type: 'none' },
  errors: { when: [{ path: 'error' }] },
  test: { request: 'GET /status' },
  operations: {
    findLocation: {
      request: 'GET /search',
      params: { query: 'text', maxItems: defineItemLimit(40, 5) },
      sentence: '{query}',
      query: { q: '{query}', format: 'jsonv2', limit: '{maxItems}' },
      items: '',
      output: {
        address: ['display_name', 'Berlin, Germany'],
        latitude: ['lat', 52.52],
        longitude: ['lon', 13.405],
      },
    },
    findAddress: {
      request: 'GET /reverse',
      params: COORDINATES,
      query: { lat: '{latitude}', lon: '{longitude}', format: 'jsonv2' },
      output: {
        address: ['display_name', 'Berlin, Germany'],
        country: ['address.country', 'Germany'],
      },
    },
    getDetails: {
      request: 'GET /lookup',
      params: { recordId: { type: 'id', example: 'R62422' } },
      query: { osm_ids: '{recordId}', format: 'jsonv2' },
      errors: { when: [{ path: '', equals: [] }] },
      output: {
        address: ['0.display_name', 'Berlin, Germany'],
        latitude: ['0.lat', 52.52],
        longitude: ['0.lon', 13.405],
      },
    },
  },
};
