import type { Connector } from '../../connector-schema';
import { DEVICE_HOST, IS_ON, OPTIONAL_PERCENT } from './shared';

export const philipsHue: Connector = {
  id: 'philipsHue',
  name: 'Philips Hue',
  icon: 'philipshue',
  docsUrl: 'https://developers.meethue.com/develop/hue-api-v2/',
  baseUrl: 'https://{host}/clip/v2/resource',
  fields: { host: DEVICE_HOST, apiKey: 'secret' },
  auth: { type: 'header', headers: { 'hue-application-key': '{apiKey}' } },
  errors: {
    when: [{ path: 'errors' }, { path: '0.error' }],
    message: ['errors.0.description', '0.error.description'],
  },
  pairing: {
    request: 'POST https://{host}/api',
    json: { devicetype: 'tapwren#phone' },
    save: { apiKey: ['0.success.username', 'application-key'] },
  },
  test: { request: 'GET /bridge' },
  operations: {
    listLights: {
      request: 'GET /light',
      items: 'data',
      output: { id: ['id', '3f2a'], name: ['metadata.name', 'Desk'], isOn: ['on.on', true] },
    },
    setLightState: {
      request: 'PUT /light/{deviceId}',
      params: { deviceId: 'id', isOn: IS_ON, brightness: OPTIONAL_PERCENT },
      sentence: 'to {isOn}',
      json: { on: { on: '{isOn}' }, dimming: { brightness: '{brightness}' } },
    },
    listGroups: {
      request: 'GET /room',
      items: 'data',
      output: {
        id: ['services.rtype=grouped_light.rid', '9c1d'],
        name: ['metadata.name', 'Kitchen'],
      },
    },
    setLights: {
      request: 'PUT /grouped_light/{groupId}',
      params: { groupId: 'id', isOn: IS_ON, brightness: OPTIONAL_PERCENT },
      sentence: 'to {isOn}',
      json: { on: { on: '{isOn}' }, dimming: { brightness: '{brightness}' } },
    },
    listScenes: {
      request: 'GET /scene',
      items: 'data',
      output: { id: ['id', '7b4e'], name: ['metadata.name', 'Relax'] },
    },
    runScene: {
      request: 'PUT /scene/{sceneId}',
      params: { sceneId: 'id' },
      json: { recall: { action: 'active' } },
    },
  },
};
