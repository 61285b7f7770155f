import type { Connector } from '../../connector-schema';
import { defineItemLimit } from '../item-limit';

export const adafruitIo: Connector = {
  id: 'adafruitIo',
  name: 'Adafruit IO',
  icon: 'adafruit',
  keywords: 'iot',
  docsUrl: 'https://io.adafruit.com/api/docs/',
  credentialsUrl: 'https://io.adafruit.com',
  baseUrl: 'https://io.adafruit.com/api/v2',
  fields: { username: 'text', apiKey: 'secret' },
  auth: { type: 'header', headers: { 'X-AIO-Key': '{apiKey}' } },
  test: { request: 'GET /user' },
  operations: {
    sendValue: {
      request: 'POST /{username}/feeds/{feed}/data',
      params: { value: 'text', feed: 'id' },
      sentence: '{value} to {feed}',
      json: { value: '{value}' },
    },
    getValue: {
      request: 'GET /{username}/feeds/{feed}/data/last',
      params: { feed: 'id' },
      sentence: 'from {feed}',
      output: ['value', '21.5'],
    },
    getHistory: {
      request: 'GET /{username}/feeds/{feed}/data',
      params: { feed: 'id', maxItems: defineItemLimit(1000) },
      sentence: 'for {feed}',
      query: { limit: '{maxItems}' },
      items: '',
      output: { value: ['value', '21.5'], createdAt: ['created_at', '2027-01-11T09:00:00Z'] },
    },
    listFeeds: {
      request: 'GET /{username}/feeds',
      items: '',
      output: { key: ['key', 'temperature'], name: ['name', 'Temperature'] },
    },
  },
};
