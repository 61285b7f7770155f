import type { Connector } from '../../connector-schema';
import { DEVICE_HOST, PERCENT } from './shared';

export const tasmota: Connector = {
  id: 'tasmota',
  name: 'Tasmota',
  icon: 'tasmota',
  docsUrl: 'https://tasmota.github.io/docs/Commands/',
  credentialsUrl: 'https://tasmota.github.io/docs/Commands/#with-web-requests',
  baseUrl: 'http://{host}/cm',
  fields: { host: DEVICE_HOST, password: 'secret?' },
  auth: { type: 'query', query: { user: 'admin', password: '{password}' } },
  errors: {
    when: [{ path: 'Command', oneOf: ['Unknown', 'Error'] }, { path: 'WARNING' }],
    message: ['WARNING'],
  },
  test: { request: 'GET .', query: { cmnd: 'Status' }, account: 'Status.DeviceName' },
  operations: {
    setState: {
      request: 'GET .',
      params: { state: { type: 'choice', options: { on: 'On', off: 'Off', toggle: 'Toggle' } } },
      sentence: 'to {state}',
      query: { cmnd: 'Power {state}' },
      isReadOnly: false,
      output: { power: ['$first', 'ON'] },
    },
    setBrightness: {
      request: 'GET .',
      params: { brightness: PERCENT },
      sentence: 'to {brightness}',
      query: { cmnd: 'Dimmer {brightness}' },
      isReadOnly: false,
    },
    getDetails: { request: 'GET .', query: { cmnd: 'Status' }, output: ['Status', {}] },
    runCommand: {
      request: 'GET .',
      params: { command: { type: 'id', example: 'Status 10' } },
      sentence: '{command}',
      query: { cmnd: '{command}' },
      isReadOnly: false,
      output: ['', {}],
    },
  },
};
