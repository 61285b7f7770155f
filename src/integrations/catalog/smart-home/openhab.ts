import type { Connector } from '../../connector-schema';

export const openhab: Connector = {
  id: 'openhab',
  name: 'openHAB',
  icon: 'openhab',
  docsUrl: 'https://www.openhab.org/docs/configuration/restdocs.html',
  credentialsUrl: 'https://www.openhab.org/docs/configuration/apitokens.html',
  baseUrl: '{serverUrl}/rest',
  fields: {
    serverUrl: { type: 'url', example: 'http://openhab.local:8080' },
    token: { type: 'secret', label: 'apiToken' },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /items', query: { fields: 'name' } },
  operations: {
    sendCommand: {
      request: 'POST /items/{name}',
      params: { command: { type: 'id', example: 'ON' }, name: 'id' },
      sentence: '{command} to {name}',
      text: '{command}',
    },
    getState: {
      request: 'GET /items/{name}/state',
      params: { name: 'id' },
      sentence: 'for {name}',
      response: 'text',
      output: ['', 'ON'],
    },
    setState: {
      request: 'PUT /items/{name}/state',
      params: { name: 'id', state: 'text' },
      sentence: 'for {name} to {state}',
      text: '{state}',
    },
    listDevices: {
      request: 'GET /items',
      items: '',
      output: { name: ['name', 'Kitchen_Light'], type: ['type', 'Switch'], state: ['state', 'ON'] },
    },
    runRule: {
      request: 'POST /rules/{ruleId}/runnow',
      params: { ruleId: 'id' },
      sentence: '{ruleId}',
      json: {},
    },
  },
};
