import type { Connector } from '../../connector-schema';
import { DEVICE_HOST, PERCENT, defineRpcCall } from './shared';

export const kodi: Connector = {
  id: 'kodi',
  name: 'Kodi',
  icon: 'kodi',
  docsUrl: 'https://kodi.wiki/view/JSON-RPC_API',
  credentialsUrl: 'https://kodi.wiki/view/Settings/Services/Control',
  baseUrl: 'http://{host}:{port}/jsonrpc',
  fields: {
    host: DEVICE_HOST,
    port: { type: 'text', default: '8080' },
    username: { type: 'text', default: 'kodi' },
    password: 'secret?',
  },
  auth: { type: 'basic', username: '{username}', password: '{password}' },
  errors: { when: [{ path: 'error' }] },
  test: { request: 'POST .', json: defineRpcCall('JSONRPC.Ping'), isReadOnly: true },
  operations: {
    showNotification: {
      request: 'POST .',
      params: { text: 'text', title: { type: 'text', default: 'Tapwren' } },
      sentence: '{text}',
      json: defineRpcCall('GUI.ShowNotification', { title: '{title}', message: '{text}' }),
    },
    togglePlayback: {
      request: 'POST .',
      json: defineRpcCall('Input.ExecuteAction', { action: 'playpause' }),
    },
    openFile: {
      request: 'POST .',
      params: { url: 'id' },
      sentence: '{url}',
      json: defineRpcCall('Player.Open', { item: { file: '{url}' } }),
    },
    setVolume: {
      request: 'POST .',
      params: { volume: PERCENT },
      sentence: 'to {volume}',
      json: defineRpcCall('Application.SetVolume', { volume: '{volume}' }),
    },
    listPlayers: {
      request: 'POST .',
      json: defineRpcCall('Player.GetActivePlayers'),
      isReadOnly: true,
      items: 'result',
      output: { id: ['playerid', 1], type: ['type', 'video'] },
    },
  },
};
