import type { Connector } from '../../connector-schema';

export const switchBot: Connector = {
  id: 'switchBot',
  name: 'SwitchBot',
  color: '#D32F2F',
  docsUrl: 'https://github.com/OpenWonderLabs/SwitchBotAPI',
  credentialsUrl: 'https://github.com/OpenWonderLabs/SwitchBotAPI#getting-started',
  baseUrl: 'https://api.switch-bot.com/v1.1',
  fields: { token: 'secret', secret: 'secret' },
  auth: { type: 'switchBot' },
  errors: { when: [{ path: 'statusCode', notEquals: 100 }] },
  test: { request: 'GET /devices' },
  operations: {
    listDevices: {
      request: 'GET /devices',
      items: 'body.deviceList',
      output: {
        id: ['deviceId', 'C271111EC0AB'],
        name: ['deviceName', 'Curtain'],
        type: ['deviceType', 'Curtain'],
      },
    },
    getDeviceState: {
      request: 'GET /devices/{deviceId}/status',
      params: { deviceId: 'id' },
      output: ['body', {}],
    },
    sendCommand: {
      request: 'POST /devices/{deviceId}/commands',
      params: {
        deviceId: 'id',
        command: { type: 'id', example: 'turnOn' },
        value: { type: 'text', default: 'default' },
      },
      sentence: '{command}',
      json: { commandType: 'command', command: '{command}', parameter: '{value}' },
    },
    listScenes: {
      request: 'GET /scenes',
      items: 'body',
      output: { id: ['sceneId', 'T02-2020'], name: ['sceneName', 'Good night'] },
    },
    runScene: { request: 'POST /scenes/{sceneId}/execute', params: { sceneId: 'id' } },
  },
};
