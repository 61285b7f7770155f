import { createVerify, generateKeyPairSync } from 'node:crypto';
import { createConnectorRuntime } from '../../test/support/connector-harness';
import { buildStep } from '../../test/support/test-runtime';
import { describeStep } from '../engine/step-sentence';
import { formatSentence } from '../macro/sentence';
import { LazyActionRegistry } from './actions/action-registry';
import { createCodeChallenge } from './auth/oauth-sign-in';
import { parseServiceAccount } from './auth/service-account';
import { findConnector } from './catalog';
import { connectService } from './connect-service';
import { parseConnectionForm } from './connection-form';
import { runOperation } from './run-operation';

const TOKEN = '123456:very-secret-token';
const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const SEND = buildStep('telegram.sendMessage', { text: 'Hello' });

let app;
let service;
let connections;

beforeAll(async () => {
  app = await createConnectorRuntime();
  service = app.service;
  connections = app.runtime.integrations.connections;
});

beforeEach(() => app.saveConnection('telegram', { token: TOKEN, chatId: '42' }));

const getStatus = (connectorId) => connections.records.getState()[connectorId]?.status;
const sendMessage = () => app.runAction(SEND.actionType, SEND.params);
const addRow = () => app.runAction('googleSheets.addRow', { values: ['=1+1'] });
const listTokenRequests = () => service.requests.filter(({ url }) => url === TOKEN_URL);

describe('a step', () => {
  test.each([
    ['telegram.sendMessage', { text: 'Check the meter' }, 'Send “Check the meter” with Telegram'],
    ['slack.listMessages', { channelId: 'C1' }, 'List messages in C1 with Slack'],
  ])('%s reads as a sentence', (actionType, params, expected) => {
    expect(
      formatSentence(describeStep(app.runtime.registry.get(actionType), { actionType, params })),
    ).toBe(expected);
  });

  test('of a built-in action loads no connector', () => {
    const registry = new LazyActionRegistry([{ type: 'writeLog' }]);
    registry.get('writeLog');
    registry.get('unknownAction');
    expect(registry.actions.size).toBe(1);
  });

  test('asks to connect its service first', async () => {
    await connections.deleteConnection('telegram');
    await expect(sendMessage()).rejects.toThrow('Connect Telegram first');
  });

  test('names a value that neither it nor the connection has', async () => {
    await app.saveConnection('telegram', { chatId: '' });
    await expect(sendMessage()).rejects.toThrow('Fill in “Chat ID”');
  });

  test('sends nothing in a dry run', async () => {
    const { run } = await app.runSteps([SEND], { isDry: true });
    expect([run.status, service.requests]).toEqual(['ok', []]);
  });

  test('fails with the service’s reason inside a 200 response', async () => {
    service.respond = () => ({ body: { ok: false, description: 'chat not found' } });
    await expect(sendMessage()).rejects.toThrow('Telegram refused the request: chat not found.');
  });

  test('runs its else block on 401 and marks the connection as expired', async () => {
    service.respond = () => ({ status: 401, body: { description: 'Unauthorized' } });
    const elseStep = buildStep('setVariable', {
      variableName: 'code',
      value: '{{error.statusCode}}',
    });
    const { variables } = await app.runSteps([{ ...SEND, blocks: { else: [elseStep] } }]);
    expect([variables.code, getStatus('telegram')]).toEqual([401, 'expired']);
  });

  test('fails when the service does not answer in time', async () => {
    service.respond = () => null;
    const session = await app.runtime.integrations.openSession(findConnector('telegram'), {
      timeoutMs: 50,
    });
    await expect(session.sendRequest({ request: 'POST /sendMessage' })).rejects.toMatchObject({
      code: 'NETWORK_TIMEOUT',
    });
  });

  test('keeps a token that the service echoes out of the log and the variables', async () => {
    service.respond = ({ url }) => ({ status: 404, body: { description: `No route ${url}` } });
    const elseStep = buildStep('setVariable', {
      variableName: 'reason',
      value: '{{error.reason}}',
    });
    const { run, log, variables } = await app.runSteps([{ ...SEND, blocks: { else: [elseStep] } }]);
    expect(variables.reason).toContain('No route');
    expect(JSON.stringify([run, log, variables])).not.toContain('very-secret');
  });

  test('follows a redirect to another host without its credentials', async () => {
    await app.saveConnection('slack');
    service.respond = (_request, index) =>
      index === 0 ? { status: 302, headers: { location: 'https://other.example/' } } : { body: {} };
    await app.runAction('slack.listChannels');
    expect(service.requests.map(({ headers }) => 'authorization' in headers)).toEqual([
      true,
      false,
    ]);
  });
});

describe('a busy service', () => {
  const BUSY = { status: 429, headers: { 'retry-after': '7' } };

  test('is asked again after Retry-After for a request that only reads', async () => {
    const times = [];
    service.respond = () => (times.push(app.clock.getElapsedMs()) === 1 ? BUSY : undefined);
    await app.runAction('telegram.listMessages');
    expect(times[1] - times[0]).toBeGreaterThanOrEqual(7000);
  });

  test.each([429, 503])('gets a request that changes state once on %d', async (status) => {
    service.respond = () => ({ ...BUSY, status });
    await expect(sendMessage()).rejects.toThrow('Telegram');
    expect(service.requests).toHaveLength(1);
  });
});

describe('paging', () => {
  async function listItems(paging, respond, maxItems = 100) {
    service.respond = respond;
    const session = await app.runtime.integrations.openSession(findConnector('telegram'));
    const operation = { request: 'GET /list', query: { page: '{$page}' }, items: 'items', paging };
    return runOperation(session, operation, { maxItems });
  }

  test.each([
    [{ type: 'cursor', next: 'next' }, 'b', [undefined, 'b']],
    [{ type: 'page', pageSize: 2 }, null, ['1', '2']],
    [{ type: 'offset', pageSize: 2 }, null, ['0', '2']],
    [{ type: 'url', next: 'next' }, 'list?page=c', [undefined, 'c']],
    [{ type: 'linkHeader' }, null, [undefined, 'd']],
  ])('%j joins the pages', async (paging, next, expectedPages) => {
    const pages = [
      { headers: { link: '<list?page=d>; rel="next"' }, body: { items: [1, 2], next } },
      { body: { items: [3] } },
    ];
    expect(await listItems(paging, (_request, index) => pages[index])).toEqual([1, 2, 3]);
    expect(service.requests.map(({ query }) => query.page)).toEqual(expectedPages);
  });

  test('stops at the item limit', async () => {
    const respond = () => ({ body: { items: [1, 2] } });
    expect(await listItems({ type: 'page', pageSize: 2 }, respond, 3)).toEqual([1, 2, 1]);
  });

  test('refuses a next page on the host that a redirect led to', async () => {
    const replies = [
      { status: 302, headers: { location: 'https://other.example/' } },
      { body: { items: [1], next: '/2' } },
    ];
    await expect(
      listItems({ type: 'url', next: 'next' }, (_request, index) => replies[index]),
    ).rejects.toThrow('cannot use');
  });

  test('refuses a next page on another host', async () => {
    const respond = () => ({ body: { items: [1], next: 'https://other.example/' } });
    await expect(listItems({ type: 'url', next: 'next' }, respond)).rejects.toThrow('cannot use');
    expect(service.requests).toHaveLength(1);
  });
});

describe('an OAuth token', () => {
  const OLD_TOKEN = { values: { accessToken: 'old-token' }, refreshToken: 'old-refresh' };
  const refuseOldToken = ({ headers }) =>
    headers.authorization === 'Bearer old-token' ? { status: 401 } : undefined;

  test.each([
    ['that has expired', { ...OLD_TOKEN, expiresAtMs: 0 }],
    ['that the service refuses', OLD_TOKEN],
  ])('%s is refreshed once for concurrent steps', async (_title, token) => {
    await app.saveConnection('googleSheets', {}, token);
    service.respond = refuseOldToken;
    await Promise.all([addRow(), addRow(), addRow()]);
    expect(listTokenRequests().map(({ body }) => body.refresh_token)).toEqual(['old-refresh']);
  });

  test('is saved with its rotated refresh token', async () => {
    await app.saveConnection('googleSheets', {}, { ...OLD_TOKEN, expiresAtMs: 0 });
    await addRow();
    expect(await app.platform.keystore.getSecret('integration.googleSheets')).toContain(
      '"refreshToken":"refresh-token"',
    );
  });

  test('that cannot be refreshed marks the connection as expired', async () => {
    await app.saveConnection('googleSheets', {}, { expiresAtMs: 0 });
    service.respond = () => ({ status: 400, body: { error: 'invalid_grant' } });
    await expect(addRow()).rejects.toThrow('invalid_grant');
    expect(getStatus('googleSheets')).toBe('expired');
  });

  test('is not saved when its service was disconnected during the refresh', async () => {
    await app.saveConnection('googleSheets', {}, { expiresAtMs: 0 });
    service.respond = () => connections.deleteConnection('googleSheets');
    await addRow();
    expect(await app.platform.keystore.listAliases()).not.toContain('integration.googleSheets');
  });
});

describe('connecting', () => {
  const CLIENT = { clientId: 'id', clientSecret: 'client-secret', spreadsheetId: 's1' };

  async function connect(connectorId, connection, authorize) {
    await connections.deleteConnection(connectorId);
    const { services } = app.runtime.integrations;
    const { signal } = new AbortController();
    await connectService({
      services,
      connector: findConnector(connectorId),
      connection,
      signal,
      authorize,
    });
  }

  test('keeps credentials out of the database', async () => {
    await connect('telegram', { credentials: { token: TOKEN } });
    const documents = JSON.stringify(
      await app.platform.database.queryRows('SELECT * FROM documents'),
    );
    expect(documents).toContain('Sample account');
    expect(documents).not.toContain('very-secret');
  });

  test('saves nothing when the test fails', async () => {
    service.respond = () => ({ status: 401 });
    await expect(connect('telegram', { credentials: { token: TOKEN } })).rejects.toThrow();
    expect(await app.platform.keystore.listAliases()).not.toContain('integration.telegram');
  });

  test('with OAuth exchanges the code with the verifier of its challenge', async () => {
    let query;
    await connect('googleSheets', { credentials: CLIENT }, async (url) => {
      query = new URL(url).searchParams;
      return `${query.get('redirect_uri')}?code=c1&state=${query.get('state')}`;
    });
    const [{ body }] = listTokenRequests();
    expect(body).toMatchObject({ grant_type: 'authorization_code', code: 'c1', client_id: 'id' });
    expect(createCodeChallenge(body.code_verifier)).toBe(query.get('code_challenge'));
  });

  test('with OAuth refuses a redirect with another state', async () => {
    const authorize = async () => 'http://127.0.0.1/?code=c1&state=other';
    await expect(connect('googleSheets', { credentials: CLIENT }, authorize)).rejects.toThrow(
      'does not belong',
    );
  });

  test('with a service account sends an assertion that its public key verifies', async () => {
    const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const keyFile = {
      client_email: 'bot@example.com',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    };
    const serviceAccount = parseServiceAccount(JSON.stringify(keyFile));
    await connect('googleSheets', { credentials: { spreadsheetId: 's1' }, serviceAccount });
    const [header, claims, signature] = listTokenRequests()[0].body.assertion.split('.');
    expect(JSON.parse(Buffer.from(claims, 'base64url'))).toMatchObject({
      iss: 'bot@example.com',
      aud: TOKEN_URL,
    });
    expect(
      createVerify('sha256')
        .update(`${header}.${claims}`)
        .verify(publicKey, signature, 'base64url'),
    ).toBe(true);
  });

  test.each([
    ['keeps a saved secret for the same server', 'own.example/', 'saved'],
    ['drops a saved secret for another server', 'other.example', ''],
  ])('%s', (_title, serverUrl, expected) => {
    const fields = { serverUrl: { type: 'url' }, token: { type: 'secret' } };
    const saved = { serverUrl: 'https://own.example', token: 'saved' };
    const form = parseConnectionForm({ baseUrl: '{serverUrl}/api' }, fields, { serverUrl }, saved);
    expect(form.credentials.token).toBe(expected);
  });
});
