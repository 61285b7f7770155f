import type { Connector } from '../../connector-schema';

export const smartThings: Connector = {
  id: 'smartThings',
  name: 'SmartThings',
  icon: 'smartthings',
  keywords: 'samsung',
  docsUrl: 'https://developer.smartthings.com/docs/api/public',
  credentialsUrl: 'https://account.smartthings.com/tokens',
  baseUrl: 'https://api.smartthings.com/v1',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /locations' },
  operations: {
    listDevices: {
      request: 'GET /devices',
      items: 'items',
      paging: { type: 'url', next: '_links.next.href' },
      output: { id: ['deviceId', '6f5e'], name: ['label', 'Lamp'] },
    },
    getDeviceState: {
      request: 'GET /devices/{deviceId}/status',
      params: { deviceId: 'id' },
      output: ['components.main', {}],
    },
    sendCommand: {
      request: 'POST /devices/{deviceId}/commands',
      params: {
        deviceId: 'id',
        capability: { type: 'id', default: 'switch' },
        command: { type: 'id', example: 'on' },
        arguments: 'json?',
      },
      sentence: '{command}',
      json: {
        commands: [
          {
            component: 'main',
            capability: '{capability}',
            command: '{command}',
            arguments: '{arguments}',
          },
        ],
      },
      errors: {
        when: [{ path: 'results.0.status', equals: 'FAILED' }],
        message: ['results.0.status'],
      },
    },
    listScenes: {
      request: 'GET /scenes',
      items: 'items',
      paging: { type: 'url', next: '_links.next.href' },
      output: { id: ['sceneId', '7b4e'], name: ['sceneName', 'Good night'] },
    },
    runScene: { request: 'POST /scenes/{sceneId}/execute', params: { sceneId: 'id' } },
  },
};
