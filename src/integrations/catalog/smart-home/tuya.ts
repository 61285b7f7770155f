import type { Connector } from '../../connector-schema';

export const tuya: Connector = {
  id: 'tuya',
  name: 'Tuya',
  color: '#D43F00',
  keywords: 'smart life',
  docsUrl: 'https://developer.tuya.com/en/docs/cloud/device-control?id=K95zu01ksols7',
  credentialsUrl: 'https://platform.tuya.com/cloud',
  baseUrl: 'https://{host}',
  fields: {
    clientId: 'text',
    clientSecret: 'secret',
    userId: 'text',
    host: {
      type: 'host',
      options: [
        'openapi.tuyaeu.com',
        'openapi-weaz.tuyaeu.com',
        'openapi.tuyaus.com',
        'openapi-ueaz.tuyaus.com',
        'openapi.tuyain.com',
        'openapi.tuyacn.com',
      ],
    },
  },
  auth: { type: 'tuya' },
  errors: {
    when: [{ path: 'success', equals: false }],
    unauthorized: [{ path: 'code', oneOf: [1010, 1011] }],
  },
  test: { request: 'GET /v1.0/users/{userId}/homes' },
  operations: {
    listDevices: {
      request: 'GET /v1.0/users/{userId}/devices',
      items: 'result',
      output: { id: ['id', 'bf12'], name: ['name', 'Plug'], isOnline: ['online', true] },
    },
    listCommands: {
      request: 'GET /v1.0/devices/{deviceId}/functions',
      params: { deviceId: 'id' },
      items: 'result.functions',
      output: { command: ['code', 'switch_1'], type: ['type', 'Boolean'] },
    },
    sendCommand: {
      request: 'POST /v1.0/devices/{deviceId}/commands',
      params: {
        deviceId: 'id',
        command: { type: 'id', example: 'switch_1' },
        value: { type: 'json', example: true },
      },
      sentence: '{command}',
      json: { commands: [{ code: '{command}', value: '{value}' }] },
    },
  },
};
