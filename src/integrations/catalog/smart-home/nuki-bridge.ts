import type { Connector } from '../../connector-schema';
import { DEVICE_HOST } from './shared';

export const nukiBridge: Connector = {
  id: 'nukiBridge',
  name: 'Nuki Bridge',
  color: '#1F2937',
  docsUrl: 'https://developer.nuki.io/page/nuki-bridge-http-api-1-13/4',
  credentialsUrl: 'https://developer.nuki.io/page/nuki-bridge-http-api-1-13/4',
  baseUrl: 'http://{host}:{port}',
  fields: { host: DEVICE_HOST, port: { type: 'text', default: '8080' }, token: 'secret' },
  auth: { type: 'query', query: { token: '{token}' } },
  errors: { when: [{ path: 'success', equals: false }] },
  test: { request: 'GET /info' },
  operations: {
    listDevices: {
      request: 'GET /list',
      items: '',
      output: {
        id: ['nukiId', '1042'],
        name: ['name', 'Front door'],
        deviceType: ['deviceType', 4],
        state: ['lastKnownState.stateName', 'locked'],
      },
    },
    getDeviceState: {
      request: 'GET /lockState',
      params: { deviceId: 'id', deviceType: { type: 'integer', example: 4 } },
      query: { nukiId: '{deviceId}', deviceType: '{deviceType}' },
      output: { state: ['stateName', 'locked'], isBatteryLow: ['batteryCritical', false] },
    },
    runAction: {
      request: 'GET /lockAction',
      params: {
        deviceId: 'id',
        deviceType: { type: 'integer', example: 4 },
        action: { type: 'choice', options: { lock: 2, unlock: 1, unlatch: 3 } },
      },
      sentence: '{action}',
      query: { nukiId: '{deviceId}', deviceType: '{deviceType}', action: '{action}' },
      isReadOnly: false,
    },
  },
};
