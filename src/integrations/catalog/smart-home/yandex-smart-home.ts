import type { Connector } from '../../connector-schema';
import { IS_ON } from './shared';

export const yandexSmartHome: Connector = {
  id: 'yandexSmartHome',
  name: 'Yandex Smart Home',
  color: '#7B3FE4',
  keywords: 'alice',
  docsUrl: 'https://yandex.ru/dev/dialogs/smart-home/doc/en/concepts/platform-protocol',
  credentialsUrl: 'https://yandex.ru/dev/dialogs/smart-home/doc/en/concepts/platform-quickstart',
  baseUrl: 'https://api.iot.yandex.net/v1.0',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  errors: { when: [{ path: 'status', equals: 'error' }] },
  test: { request: 'GET /user/info' },
  operations: {
    listDevices: {
      request: 'GET /user/info',
      items: 'devices',
      output: { id: ['id', '6f5e'], name: ['name', 'Lamp'] },
    },
    setDeviceState: {
      request: 'POST /devices/actions',
      params: { deviceId: 'id', isOn: IS_ON },
      sentence: 'to {isOn}',
      json: {
        devices: [
          {
            id: '{deviceId}',
            actions: [
              { type: 'devices.capabilities.on_off', state: { instance: 'on', value: '{isOn}' } },
            ],
          },
        ],
      },
      errors: {
        when: [{ path: 'devices.0.capabilities.0.state.action_result.status', equals: 'ERROR' }],
        message: ['devices.0.capabilities.0.state.action_result.error_code'],
      },
    },
    listScenes: {
      request: 'GET /user/info',
      items: 'scenarios',
      output: ['', { id: '7b4e', name: 'Good night' }],
    },
    runScene: { request: 'POST /scenarios/{sceneId}/actions', params: { sceneId: 'id' } },
  },
};
