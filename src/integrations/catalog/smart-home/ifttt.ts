import type { Connector } from '../../connector-schema';

export const ifttt: Connector = {
  id: 'ifttt',
  name: 'IFTTT',
  icon: 'ifttt',
  keywords: 'webhook applet',
  docsUrl: 'https://ifttt.com/maker_webhooks',
  credentialsUrl: 'https://ifttt.com/maker_webhooks/settings',
  baseUrl: 'https://maker.ifttt.com',
  fields: { apiKey: 'secret' },
  auth: { type: 'path' },
  operations: {
    triggerEvent: {
      request: 'POST /trigger/{name}/with/key/{apiKey}',
      params: { name: 'id', value: 'text?', secondValue: 'text?', thirdValue: 'text?' },
      sentence: '{name}',
      json: { value1: '{value}', value2: '{secondValue}', value3: '{thirdValue}' },
    },
  },
};
