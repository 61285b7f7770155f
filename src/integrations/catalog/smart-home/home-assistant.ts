import type { Connector } from '../../connector-schema';

export const homeAssistant: Connector = {
  id: 'homeAssistant',
  name: 'Home Assistant',
  icon: 'homeassistant',
  keywords: 'hass',
  docsUrl: 'https://developers.home-assistant.io/docs/api/rest/',
  credentialsUrl: 'https://my.home-assistant.io/redirect/profile_security/',
  baseUrl: '{serverUrl}/api',
  fields: {
    serverUrl: { type: 'url', example: 'http://homeassistant.local:8123' },
    token: { type: 'secret', label: 'accessToken' },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /' },
  operations: {
    runAction: {
      request: 'POST /services/{action|before:.}/{action|after:.}',
      params: {
        action: { type: 'id', example: 'light.turn_on' },
        entityId: { type: 'id', example: 'light.kitchen', isOptional: true },
        fields: 'keyValue?',
      },
      sentence: '{action}',
      json: { entity_id: '{entityId}', '...': '{fields}' },
    },
    getState: {
      request: 'GET /states/{entityId}',
      params: { entityId: { type: 'id', example: 'sensor.outside' } },
      sentence: 'for {entityId}',
      output: {
        state: ['state', 'on'],
        attributes: ['attributes', {}],
        changedAt: ['last_changed', '2027-01-11T09:00:00+00:00'],
      },
    },
    listDevices: {
      request: 'GET /states',
      items: '',
      output: {
        id: ['entity_id', 'light.kitchen'],
        name: ['attributes.friendly_name', 'Kitchen'],
        state: ['state', 'on'],
      },
    },
    triggerEvent: {
      request: 'POST /events/{name}',
      params: { name: 'id', fields: 'keyValue?' },
      sentence: '{name}',
      json: { '...': '{fields}' },
    },
    runTemplate: {
      request: 'POST /template',
      params: { text: 'multiline', fields: 'keyValue?' },
      json: { template: '{text}', variables: '{fields}' },
      response: 'text',
      isReadOnly: true,
      output: ['', '21.5'],
    },
  },
};
