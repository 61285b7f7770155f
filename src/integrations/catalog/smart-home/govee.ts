import type { Connector, Operation } from '../../connector-schema';
import { PERCENT } from './shared';

function defineControlBody(type: string, instance: string, value: string): Operation['json'] {
  const capability = { type: `devices.capabilities.${type}`, instance, value };
  return { requestId: '{$uuid}', payload: { sku: '{model}', device: '{deviceId}', capability } };
}

export const govee: Connector = {
  id: 'govee',
  name: 'Govee',
  color: '#0077B6',
  docsUrl: 'https://developer.govee.com/reference/get-you-devices',
  credentialsUrl: 'https://developer.govee.com/reference/apply-you-govee-api-key',
  baseUrl: 'https://openapi.api.govee.com/router/api/v1',
  fields: { apiKey: 'secret' },
  auth: { type: 'header', headers: { 'Govee-API-Key': '{apiKey}' } },
  errors: { when: [{ path: 'code', notEquals: 200 }] },
  test: { request: 'GET /user/devices' },
  operations: {
    listDevices: {
      request: 'GET /user/devices',
      items: 'data',
      output: {
        id: ['device', '64:09:C5:32'],
        model: ['sku', 'H605C'],
        name: ['deviceName', 'Strip'],
      },
    },
    setDeviceState: {
      request: 'POST /device/control',
      params: {
        deviceId: 'id',
        model: 'id',
        state: { type: 'choice', options: { on: 1, off: 0 } },
      },
      sentence: 'to {state}',
      json: defineControlBody('on_off', 'powerSwitch', '{state}'),
    },
    setBrightness: {
      request: 'POST /device/control',
      params: { deviceId: 'id', model: 'id', brightness: { ...PERCENT, min: 1 } },
      sentence: 'to {brightness}',
      json: defineControlBody('range', 'brightness', '{brightness}'),
    },
    getDeviceState: {
      request: 'POST /device/state',
      params: { deviceId: 'id', model: 'id' },
      json: { requestId: '{$uuid}', payload: { sku: '{model}', device: '{deviceId}' } },
      isReadOnly: true,
      items: 'payload.capabilities',
      output: { name: ['instance', 'powerSwitch'], value: ['state.value', 1] },
    },
  },
};
