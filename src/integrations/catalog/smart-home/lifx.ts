import type { Connector, ParamOptions } from '../../connector-schema';
import { OPTIONAL_PERCENT, OPTIONAL_COLOR } from './shared';

const SELECTOR: ParamOptions = { type: 'id', default: 'all' };

export const lifx: Connector = {
  id: 'lifx',
  name: 'LIFX',
  icon: 'lifx',
  docsUrl: 'https://api.developer.lifx.com/reference/introduction',
  credentialsUrl: 'https://cloud.lifx.com/settings',
  baseUrl: 'https://api.lifx.com/v1',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  // Status 207 has a result for each light. A step fails only when none of them answered.
  errors: {
    unless: [{ path: 'results.status=ok' }],
    when: [{ path: 'results.0.status', oneOf: ['offline', 'timed_out'] }],
    message: ['results.0.status'],
  },
  test: { request: 'GET /lights/all' },
  operations: {
    listLights: {
      request: 'GET /lights/all',
      items: '',
      output: { id: ['id', 'd073d5'], name: ['label', 'Desk'], power: ['power', 'on'] },
    },
    setLightState: {
      request: 'PUT /lights/{lights}/state',
      params: {
        lights: SELECTOR,
        state: { type: 'choice', options: { on: 'on', off: 'off' } },
        brightness: OPTIONAL_PERCENT,
        color: OPTIONAL_COLOR,
      },
      sentence: 'to {state}',
      json: { power: '{state}', brightness: '{brightness|times:0.01}', color: '{color}' },
    },
    toggleLights: {
      request: 'POST /lights/{lights}/toggle',
      params: { lights: SELECTOR },
      sentence: '{lights}',
    },
    startEffect: {
      request: 'POST /lights/{lights}/effects/breathe',
      params: { lights: SELECTOR, color: { type: 'id', example: '#FF8800' } },
      json: { color: '{color}', cycles: 3 },
    },
    listScenes: {
      request: 'GET /scenes',
      items: '',
      output: { id: ['uuid', '7b4e'], name: ['name', 'Relax'] },
    },
    runScene: { request: 'PUT /scenes/scene_id:{sceneId}/activate', params: { sceneId: 'id' } },
  },
};
