import { mapValues } from 'es-toolkit';
import type { ConnectionStore } from '../../../src/integrations/connection-store';
import { getFields } from '../../../src/integrations/connector';
import type { Connector } from '../../../src/integrations/connector-schema';

type Connection = Parameters<ConnectionStore['saveConnection']>[1];

/** A value for every field. A secret's is `<name>-secret`. */
export function createSampleCredentials(connector: Connector): Record<string, string> {
  return mapValues(getFields(connector), (field, name) => {
    const samples = {
      secret: `${name}-secret`,
      text: name === 'port' ? '8080' : `${name.toLowerCase()}-1`,
      host: 'device.example',
      url: 'https://server.example',
    };
    // A numeric example marks a field that a request converts to a number.
    return field.default ?? field.example?.match(/^\d+$/)?.[0] ?? samples[field.type];
  });
}

/** credentials and token replace fields of the sample. */
export function createSampleConnection(
  connector: Connector,
  credentials: Connection['credentials'] = {},
  token: Partial<Connection['token']> = {},
): Connection {
  return {
    credentials: { ...createSampleCredentials(connector), ...credentials },
    token:
      connector.auth.type === 'oauth2'
        ? { values: { accessToken: 'access-token' }, refreshToken: 'refresh-token', ...token }
        : undefined,
  };
}
