import type { Connector } from '../../connector-schema';
import { DEVICE_HOST, IS_ON, OPTIONAL_PERCENT, OPTIONAL_COLOR } from './shared';

export const wled: Connector = {
  id: 'wled',
  name: 'WLED',
  color: '#5B21B6',
  docsUrl: 'https://kno.wled.ge/interfaces/json-api/',
  credentialsUrl: 'https://kno.wled.ge/basics/getting-started/',
  baseUrl: 'http://{host}',
  fields: { host: DEVICE_HOST },
  auth: { type: 'none' },
  test: { request: 'GET /json/info', account: 'name' },
  operations: {
    getLightState: {
      request: 'GET /json/state',
      output: { isOn: ['on', true], brightnessOf255: ['bri', 128], sceneId: ['ps', 1] },
    },
    setLightState: {
      request: 'POST /json/state',
      params: { isOn: IS_ON, brightness: OPTIONAL_PERCENT, color: OPTIONAL_COLOR },
      sentence: 'to {isOn}',
      json: { on: '{isOn}', bri: '{brightness|times:2.55|round}', seg: { col: ['{color|rgb}'] } },
    },
    runScene: {
      request: 'POST /json/state',
      params: { sceneId: { type: 'integer', min: 1, max: 250, example: 1 } },
      sentence: '{sceneId}',
      json: { ps: '{sceneId}' },
    },
    listScenes: {
      request: 'GET /presets.json',
      entries: '',
      output: { id: ['$key', '1'], name: ['n', 'Relax'] },
    },
  },
};
