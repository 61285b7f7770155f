import { escapeRegExp } from 'es-toolkit';
import { findExchange } from '../../../src/integrations/auth/tokens';
import { CONNECTORS } from '../../../src/integrations/catalog';
import { splitRequestLine } from '../../../src/integrations/connector';
import type {
  Connector,
  Extraction,
  Operation,
  RequestTemplate,
} from '../../../src/integrations/connector-schema';
import { listAlternativePaths, parsePath } from '../../../src/integrations/responses/response-path';
import { isValueObject, type Value, type ValueObject } from '../../../src/macro/values/value';

export interface SampleResponse {
  headers: Record<string, string>;
  body: Value;
}

type Endpoint = RequestTemplate &
  Pick<Operation, 'output' | 'items' | 'entries'> & { save?: Record<string, Extraction> };

const TOKEN_RESPONSE: Record<string, Extraction> = {
  accessToken: ['access_token', 'access-token'],
  refreshToken: ['refresh_token', 'refresh-token'],
  expiresInSeconds: ['expires_in', 3600],
};

function listEndpoints({ auth, test, pairing, operations }: Connector): Endpoint[] {
  const endpoints: (Endpoint | undefined)[] = [
    ...Object.values(operations).flatMap((operation) => [operation, ...(operation.before ?? [])]),
    test && { ...test, output: test.account ? [test.account, 'Sample account'] : undefined },
    pairing,
    auth.type === 'oauth2'
      ? { request: `POST ${auth.tokenUrl}`, save: TOKEN_RESPONSE }
      : findExchange(auth),
  ];
  return endpoints.filter((endpoint) => endpoint !== undefined);
}

function createAddressPattern(template: string): RegExp {
  const parts = template.split(/\{[^{}]+\}/).map(escapeRegExp);
  return new RegExp(`^${parts.join('.*').split('\\?')[0]}/?$`);
}

const ENDPOINTS = CONNECTORS.flatMap((connector) =>
  listEndpoints(connector).map((endpoint) => {
    const { method, target } = splitRequestLine(endpoint);
    const address = /^[/.]/.test(target) ? connector.baseUrl + target.replace(/^\.$/, '') : target;
    return { connectorId: connector.id, endpoint, method, pattern: createAddressPattern(address) };
  }),
);

function setPath(target: Value | undefined, [key, ...remaining]: string[], value: Value): Value {
  if (key === undefined) {
    return value;
  }
  if (/^(-?\d+|\*)$|=/.test(key)) {
    const [fieldName = '', fieldValue] = key.split('=');
    const item = Array.isArray(target) ? target[0] : undefined;
    return [setPath(fieldValue ? { [fieldName]: fieldValue } : item, remaining, value)];
  }
  const object: ValueObject = isValueObject(target) ? target : {};
  return { ...object, [key]: setPath(object[key], remaining, value) };
}

function addMocks(response: SampleResponse, output: Endpoint['output'] = {}): SampleResponse {
  for (const [path, mock] of Array.isArray(output) ? [output] : Object.values(output)) {
    const keys = parsePath(listAlternativePaths(path)[0]!).map(({ key }) => key);
    if (keys[0] === '$headers') {
      response.headers[keys[1]!] = String(mock);
    } else {
      response.body = setPath(response.body, keys, mock);
    }
  }
  return response;
}

/** Answers with the mocks of the endpoints that match. It shows nothing about the real service. */
export function createSampleResponse(
  method: string,
  url: string,
  connectorId: string | undefined,
): SampleResponse {
  const response: SampleResponse = { headers: {}, body: {} };
  const matches = ENDPOINTS.filter(
    (candidate) =>
      candidate.method === method &&
      candidate.connectorId === connectorId &&
      candidate.pattern.test(url),
  );
  // Later mocks win, and the longest address is the most specific.
  matches.sort((left, right) => left.pattern.source.length - right.pattern.source.length);
  for (const { output, items, entries } of matches.map(({ endpoint }) => endpoint)) {
    const listPath = items ?? entries;
    if (listPath === undefined) {
      addMocks(response, output);
    } else {
      const row = addMocks({ headers: {}, body: {} }, output).body;
      addMocks(response, [listPath, items === undefined ? { sample: row } : [row]]);
    }
  }
  matches.forEach(({ endpoint }) => addMocks(response, endpoint.save));
  const format = matches.at(-1)?.endpoint.response;
  return ['xml', 'csv', 'webDav'].includes(format ?? '') ? { ...response, body: '' } : response;
}
