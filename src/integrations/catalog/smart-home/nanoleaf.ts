import type { Connector } from '../../connector-schema';
import { DEVICE_HOST, IS_ON, OPTIONAL_PERCENT } from './shared';

export const nanoleaf: Connector = {
  id: 'nanoleaf',
  name: 'Nanoleaf',
  color: '#2E7D32',
  docsUrl: 'https://nanoleaf.atlassian.net/wiki/spaces/nlapid/pages/2789310530',
  baseUrl: 'http://{host}:16021/api/v1/{token}',
  fields: { host: DEVICE_HOST, token: 'secret' },
  auth: { type: 'path' },
  pairing: {
    request: 'POST http://{host}:16021/api/v1/new',
    save: { token: ['auth_token', 'device-token'] },
  },
  test: { request: 'GET /', account: 'name' },
  operations: {
    getLightState: {
      request: 'GET /',
      output: {
        isOn: ['state.on.value', true],
        brightness: ['state.brightness.value', 50],
        scene: ['effects.select', 'Forest'],
        scenes: ['effects.effectsList', ['Forest']],
      },
    },
    setLightState: {
      request: 'PUT /state',
      params: { isOn: IS_ON, brightness: OPTIONAL_PERCENT },
      sentence: 'to {isOn}',
      json: { brightness: { value: '{brightness}' }, on: { value: '{isOn}' } },
    },
    runScene: {
      request: 'PUT /effects',
      params: { name: 'text' },
      sentence: '{name}',
      json: { select: '{name}' },
    },
  },
};
