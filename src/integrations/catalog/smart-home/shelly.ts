import type { Connector, ParamOptions } from '../../connector-schema';
import { DEVICE_HOST, IS_ON, PERCENT, OPTIONAL_PERCENT, defineRpcCall } from './shared';

const CHANNEL: ParamOptions = { type: 'integer', default: 0, isAdvanced: true };

export const shelly: Connector = {
  id: 'shelly',
  name: 'Shelly',
  icon: 'shelly',
  docsUrl: 'https://shelly-api-docs.shelly.cloud/gen2/',
  credentialsUrl: 'https://shelly-api-docs.shelly.cloud/gen2/General/Authentication',
  baseUrl: 'http://{host}/rpc',
  fields: { host: DEVICE_HOST, password: 'secret?' },
  auth: { type: 'digest', username: 'admin', password: '{password}' },
  errors: { when: [{ path: 'error' }] },
  test: { request: 'POST .', json: defineRpcCall('Shelly.GetStatus'), isReadOnly: true },
  operations: {
    setState: {
      request: 'POST .',
      params: { isOn: IS_ON, channel: CHANNEL },
      sentence: 'to {isOn}',
      json: defineRpcCall('Switch.Set', { id: '{channel}', on: '{isOn}' }),
    },
    getState: {
      request: 'POST .',
      params: { channel: CHANNEL },
      json: defineRpcCall('Switch.GetStatus', { id: '{channel}' }),
      isReadOnly: true,
      output: { isOn: ['result.output', true], watts: ['result.apower', 8.9] },
    },
    setLightState: {
      request: 'POST .',
      params: {
        isOn: IS_ON,
        brightness: OPTIONAL_PERCENT,
        channel: CHANNEL,
      },
      sentence: 'to {isOn}',
      json: defineRpcCall('Light.Set', {
        id: '{channel}',
        on: '{isOn}',
        brightness: '{brightness}',
      }),
    },
    setPosition: {
      request: 'POST .',
      params: { position: PERCENT, channel: CHANNEL },
      sentence: 'to {position}',
      json: defineRpcCall('Cover.GoToPosition', { id: '{channel}', pos: '{position}' }),
    },
    getDetails: {
      request: 'POST .',
      json: defineRpcCall('Shelly.GetStatus'),
      isReadOnly: true,
      output: ['result', {}],
    },
  },
};
