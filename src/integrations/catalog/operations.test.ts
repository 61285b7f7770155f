import { mapValues } from 'es-toolkit';
import {
  createConnectorRuntime,
  createSampleCredentials,
} from '../../../test/support/connector-harness';
import { getExampleValue } from '../actions/operation-params';
import { getActionType, getFields, getParams } from '../connector';
import { CONNECTORS } from '.';

const DIGEST_CHALLENGE = {
  status: 401,
  headers: { 'www-authenticate': 'Digest qop="auth", realm="r", nonce="n", algorithm=SHA-256' },
};

let testRuntime;
beforeAll(async () => {
  testRuntime = await createConnectorRuntime();
});

/** Returns whether the request carries the connector's credentials in the place that its auth names. */
function hasAuth(connector, { url, query, headers, body }) {
  const { auth } = connector;
  const credentials = createSampleCredentials(connector);
  const secrets = Object.keys(credentials)
    .filter((name) => getFields(connector)[name].type === 'secret')
    .map((name) => credentials[name]);
  const hasSecret = (...places) =>
    secrets.some((secret) => JSON.stringify(places).includes(secret));
  const { authorization = '' } = headers;
  const hasToken = () => new RegExp(`^${auth.tokenPrefix ?? 'Bearer'} \\S+$`).test(authorization);
  return {
    none: () => authorization === '',
    path: () => hasSecret(url),
    bearer: () => hasToken() && hasSecret(authorization),
    header: () => hasSecret(headers),
    query: () => hasSecret(query),
    body: () => hasSecret(body, query),
    basic: () => authorization.startsWith('Basic ') && hasSecret(atob(authorization.slice(6))),
    digest: () => /^Digest .*response="[\da-f]{64}"/.test(authorization),
    oauth2: hasToken,
    tokenExchange: hasToken,
    awsSigV4: () => /^AWS4-HMAC-SHA256 .*Signature=[\da-f]{64}$/.test(authorization),
    switchBot: () => hasSecret(authorization) && headers.sign?.length === 44,
    tuya: () => headers.access_token === 'access-token' && headers.sign?.length === 64,
  }[auth.type]();
}

/** Runs sendRequests against the stand-in and lists what is wrong with the requests that arrived. */
async function listDefects(connector, sendRequests) {
  const { service, saveConnection } = testRuntime;
  await saveConnection(connector.id);
  service.respond = ({ headers }) =>
    connector.auth.type === 'digest' && !headers.authorization ? DIGEST_CHALLENGE : undefined;
  try {
    await sendRequests();
  } catch (error) {
    return [error.message];
  }
  const source = JSON.stringify(service.requests, (key, value) =>
    // A GraphQL document has braces of its own.
    key === 'body' && value.variables ? value.variables : value,
  );
  return [
    ...(service.requests.some((request) => hasAuth(connector, request)) ? [] : ['no credentials']),
    ...(source.match(/(\{|%7B)\$?\w+(\|[^{}]*)?(\}|%7D)|undefined|NaN|\[object /g) ?? []),
  ];
}

describe.each(CONNECTORS)('$category $id', (connector) => {
  test.each(Object.keys(connector.operations))(
    '%s arrives authorized and without a placeholder, with and without its optional values',
    async (operationName) => {
      const { runtime, runAction } = testRuntime;
      const actionType = getActionType(connector, operationName);
      const allParams = mapValues(getParams(connector.operations[operationName]), getExampleValue);
      for (const params of [runtime.registry.get(actionType).example, allParams]) {
        expect(await listDefects(connector, () => runAction(actionType, params))).toEqual([]);
      }
    },
  );

  if (connector.test && connector.auth.type !== 'tuya') {
    test('the connection test arrives authorized and without a placeholder', async () => {
      const sendTest = async () =>
        (await testRuntime.runtime.integrations.openSession(connector)).sendRequest(connector.test);
      expect(await listDefects(connector, sendTest)).toEqual([]);
    });
  }
});
