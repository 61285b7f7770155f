import type { Connector } from '../../connector-schema';
import { IS_ON } from './shared';

export const sensibo: Connector = {
  id: 'sensibo',
  name: 'Sensibo',
  color: '#00838F',
  docsUrl: 'https://sensibo.github.io',
  credentialsUrl: 'https://home.sensibo.com/me/api',
  baseUrl: 'https://home.sensibo.com/api/v2',
  fields: { apiKey: 'secret' },
  auth: { type: 'query', query: { apiKey: '{apiKey}' } },
  errors: {
    when: [{ path: 'result.status', notEquals: 'Success' }],
    message: ['result.failureReason'],
  },
  test: { request: 'GET /users/me/pods' },
  operations: {
    listDevices: {
      request: 'GET /users/me/pods',
      query: { fields: 'id,room' },
      items: 'result',
      output: { id: ['id', 'aB3dE'], name: ['room.name', 'Bedroom'] },
    },
    getDeviceState: {
      request: 'GET /pods/{deviceId}',
      params: { deviceId: 'id' },
      query: { fields: 'acState,measurements' },
      output: {
        isOn: ['result.acState.on', true],
        targetTemperature: ['result.acState.targetTemperature', 22],
        temperature: ['result.measurements.temperature', 24.5],
        humidityPercent: ['result.measurements.humidity', 48],
      },
    },
    setDeviceState: {
      request: 'POST /pods/{deviceId}/acStates',
      params: { deviceId: 'id', isOn: IS_ON },
      sentence: 'to {isOn}',
      json: { acState: { on: '{isOn}' } },
    },
    setTemperature: {
      before: [
        {
          request: 'GET /pods/{deviceId}',
          query: { fields: 'acState' },
          save: { acState: ['result.acState', { on: true, targetTemperature: 24 }] },
        },
      ],
      request: 'PATCH /pods/{deviceId}/acStates/targetTemperature',
      params: { deviceId: 'id', temperature: { type: 'integer', example: 22 } },
      sentence: 'to {temperature}',
      json: { newValue: '{temperature}', currentAcState: '{acState}' },
    },
  },
};
