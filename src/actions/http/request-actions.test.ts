import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { startLoopbackServer } from '../../../test/support/loopback-server';
import { buildStep, createTestRuntime } from '../../../test/support/test-runtime';

let context;
let runAction;
beforeAll(async () => {
  context = await createTestRuntime();
  ({ runAction } = context);
});

async function captureRequest(actionType, params, inputs) {
  const { url, requests } = await startLoopbackServer(() => ({ body: { data: {} } }));
  await runAction(actionType, { ...params, url: url + (params.url ?? '') }, inputs);
  return requests[0];
}

describe('sendHttpRequest', () => {
  test('returns the status, the headers and the parsed JSON body', async () => {
    const { url } = await startLoopbackServer(() => ({
      status: 201,
      headers: { 'X-Id': '7' },
      body: { isSaved: true },
    }));
    expect(await runAction('sendHttpRequest', { url })).toMatchObject({
      statusCode: 201,
      headers: { 'x-id': '7' },
      body: { isSaved: true },
    });
  });

  test('a variable stays one JSON string', async () => {
    const text = '"\\\nПривет {{token}}';
    const { body } = await captureRequest(
      'sendHttpRequest',
      { method: 'POST', bodyType: 'json', body: '{"t":"{{text}}"}' },
      { text },
    );
    expect(JSON.parse(body)).toEqual({ t: text });
  });

  test('a variable stays one query value', async () => {
    expect(
      (await captureRequest('sendHttpRequest', { url: '/?q={{text}}' }, { text: 'a&b #1+ü' })).url,
    ).toBe('/?q=a%26b%20%231%2B%C3%BC');
  });

  test('a variable cannot add a header', async () => {
    await expect(
      captureRequest(
        'sendHttpRequest',
        { headers: { 'X-Note': '{{text}}' } },
        { text: 'a\r\nX-Admin: 1' },
      ),
    ).rejects.toThrow('line break');
  });

  test('invalid JSON is refused before it is sent', async () => {
    await expect(
      captureRequest('sendHttpRequest', { method: 'POST', body: '{text}' }),
    ).rejects.toThrow('not valid JSON');
  });

  test.each([
    [{ authType: 'bearer', credential: 'test-token' }, { authorization: 'Bearer test-token' }],
    [
      { authType: 'basic', username: 'user', credential: 'pass' },
      { authorization: 'Basic dXNlcjpwYXNz' },
    ],
    [{ authType: 'header', credential: 'test-token' }, { 'x-api-key': 'test-token' }],
  ])('signs in with %j', async (params, expected) => {
    expect((await captureRequest('sendHttpRequest', params)).headers).toMatchObject(expected);
  });

  test('a token that the server echoes is masked in the log', async () => {
    const { url } = await startLoopbackServer(({ headers }) => ({
      status: 401,
      body: headers.authorization,
    }));
    const { run } = await context.runSteps([
      buildStep('sendHttpRequest', { url, headers: { Authorization: 'Bearer test-token' } }),
    ]);
    expect(run.message).toMatch(/status 401: Bearer •+$/);
  });

  test('an error status takes the else block, which can read the response', async () => {
    const { url } = await startLoopbackServer(() => ({ status: 404, body: { reason: 'Missing' } }));
    const handler = buildStep('setVariable', {
      variableName: 'reason',
      value: '{{error.response.body.reason}}',
    });
    expect(
      (await context.runSteps([buildStep('sendHttpRequest', { url }, { else: [handler] })]))
        .variables.reason,
    ).toBe('Missing');
  });

  test.each([
    ['GET', 2],
    ['POST', 1],
  ])('a busy server receives a %s request %i times', async (method, expectedCount) => {
    const { url, requests } = await startLoopbackServer(() => ({
      status: 503,
      headers: { 'Retry-After': '2' },
    }));
    await runAction('sendHttpRequest', { url, method, failsOnErrorStatus: false });
    expect(requests).toHaveLength(expectedCount);
  });

  test('a silent server times out', async () => {
    const { url } = await startLoopbackServer(() => null);
    await expect(runAction('sendHttpRequest', { url, timeoutSeconds: 1 })).rejects.toThrow(
      'timed out',
    );
  });

  test('Stop ends a pending request', async () => {
    const { url } = await startLoopbackServer(() => void context.runtime.runs.stopAllRuns());
    expect((await context.runSteps([buildStep('sendHttpRequest', { url })])).run.status).toBe(
      'stopped',
    );
  });

  test('an offline phone gets a message about its connection', async () => {
    const offline = await createTestRuntime();
    offline.environment.conditions.setState({ isOnline: false });
    await expect(
      offline.runAction('sendHttpRequest', { url: (await startLoopbackServer()).url }),
    ).rejects.toThrow('internet connection');
  });
});

describe('redirects and cookies', () => {
  const headers = { Authorization: 'Bearer test-token', 'X-Custom-Key': 'key' };

  test('credentials follow a redirect within the origin', async () => {
    const { url, requests } = await startLoopbackServer((_, index) =>
      index === 0 ? { status: 302, headers: { location: '/next' } } : {},
    );
    await runAction('sendHttpRequest', { url, headers });
    expect(requests[1]).toMatchObject({
      url: '/next',
      headers: { authorization: 'Bearer test-token' },
    });
  });

  test('credentials do not follow a redirect to another origin', async () => {
    const other = await startLoopbackServer();
    const { url } = await startLoopbackServer(() => ({
      status: 302,
      headers: { location: other.url },
    }));
    await runAction('sendHttpRequest', { url, headers });
    expect(Object.keys(other.requests[0].headers).sort()).toEqual([
      'connection',
      'host',
      'user-agent',
    ]);
  });

  test('a body is not forwarded to another origin', async () => {
    const other = await startLoopbackServer();
    const { url } = await startLoopbackServer(() => ({
      status: 307,
      headers: { location: other.url },
    }));
    await expect(runAction('postJson', { url })).rejects.toThrow('asked for your data');
  });

  test('a redirect loop ends', async () => {
    const { url } = await startLoopbackServer(() => ({ status: 302, headers: { location: '/' } }));
    await expect(runAction('sendHttpRequest', { url })).rejects.toThrow('more than 10 times');
  });

  test('a macro sends its cookies back until clearCookies', async () => {
    const { url, requests } = await startLoopbackServer(() => ({
      headers: { 'set-cookie': 'session=abc; Path=/' },
    }));
    const request = buildStep('sendHttpRequest', { url });
    await context.runSteps([
      request,
      request,
      buildStep('clearCookies', { domain: '127.0.0.1' }),
      request,
    ]);
    expect(requests.map((received) => received.headers.cookie)).toEqual([
      undefined,
      'session=abc',
      undefined,
    ]);
  });
});

describe('shortcuts', () => {
  test('fetchJson keeps a long id exact', async () => {
    const { url } = await startLoopbackServer(() => ({ body: '{"id": 12345678901234567890}' }));
    expect(await runAction('fetchJson', { url })).toEqual({ id: '12345678901234567890' });
  });

  test('postJson substitutes variables as values', async () => {
    expect(
      (await captureRequest('postJson', { data: '{"a": "{{text}}"}' }, { text: '","b":"' })).body,
    ).toBe('{"a":"\\",\\"b\\":\\""}');
  });

  test('submitHttpForm encodes its fields', async () => {
    expect(
      (await captureRequest('submitHttpForm', { fields: { name: 'a&b', tags: ['x', 'y'] } })).body,
    ).toBe('name=a%26b&tags=x&tags=y');
  });

  test('sendGraphqlQuery sends its variables', async () => {
    const { body } = await captureRequest(
      'sendGraphqlQuery',
      { document: '{a}', variables: { id: '{{id}}' } },
      { id: 4 },
    );
    expect(JSON.parse(body)).toEqual({ query: '{a}', variables: { id: 4 } });
  });

  test('sendGraphqlQuery fails on errors inside status 200', async () => {
    const { url } = await startLoopbackServer(() => ({
      body: { errors: [{ message: 'No field a' }] },
    }));
    await expect(runAction('sendGraphqlQuery', { url, document: '{a}' })).rejects.toThrow(
      'No field a',
    );
  });

  test('parseUrl splits an address', async () => {
    expect(await runAction('parseUrl', { url: 'example.com/a?q=x%20y&q=z#top' })).toMatchObject({
      host: 'example.com',
      port: 443,
      path: '/a',
      query: { q: ['x y', 'z'] },
      fragment: 'top',
    });
  });

  test('buildUrl encodes each part', async () => {
    expect(
      await runAction('buildUrl', {
        url: 'https://example.com/api/?v=1',
        pathSegments: ['a/b'],
        query: { q: 'ü&' },
      }),
    ).toBe('https://example.com/api/a%2Fb?v=1&q=%C3%BC%26');
  });
});

describe('transfers', () => {
  test('uploadFile sends the file as a form part', async () => {
    writeFileSync(path.join(context.filesDirectory, 'note.txt'), 'Hello');
    expect((await captureRequest('uploadFile', { path: 'note.txt' })).body).toMatch(
      /name="file"; filename="note.txt"[^]*text\/plain[^]*Hello/,
    );
  });

  test('downloadFile keeps the name that the server proposes inside its directory', async () => {
    const { url } = await startLoopbackServer(() => ({
      headers: { 'content-disposition': 'attachment; filename="../../report.txt"' },
      body: 'Total',
    }));
    expect(await runAction('downloadFile', { url, directory: 'Downloads' })).toBe(
      'Downloads/report.txt',
    );
    expect(readFileSync(path.join(context.filesDirectory, 'Downloads/report.txt'), 'utf8')).toBe(
      'Total',
    );
  });

  test('a failed download leaves no file', async () => {
    const { url } = await startLoopbackServer(() => ({ status: 404 }));
    await expect(runAction('downloadFile', { url, fileName: 'missing.txt' })).rejects.toThrow(
      'status 404',
    );
    expect(existsSync(path.join(context.filesDirectory, 'missing.txt'))).toBe(false);
  });
});

describe('fetchAllPages', () => {
  const respondWithPage = (_, index) => ({
    headers: index === 0 ? { link: '</?a=1>; rel="prev", </?link=2>; rel="next"' } : {},
    body: { data: { items: [[1, 2], [3], []][index] }, next: index === 0 ? '?after=2' : null },
  });

  test.each([
    [{ pagingMode: 'linkHeader' }, '/?link=2'],
    [{ pagingMode: 'nextUrl', nextField: 'next' }, '/?after=2'],
    [{ pagingMode: 'cursor', nextField: 'next', parameterName: 'cursor' }, '/?cursor=%3Fafter%3D2'],
    [{ pagingMode: 'offset', parameterName: 'offset' }, '/?offset=2'],
    [{ pagingMode: 'pageNumber', parameterName: 'page' }, '/?page=2'],
  ])('with %j asks for %s and collects every item', async (params, expectedUrl) => {
    const { url, requests } = await startLoopbackServer(respondWithPage);
    const items = await runAction('fetchAllPages', { url, itemsField: 'data.items', ...params });
    expect([items, requests[1].url]).toEqual([[1, 2, 3], expectedUrl]);
  });

  test('fails at the page limit instead of returning a part', async () => {
    const { url } = await startLoopbackServer(() => ({ body: [1] }));
    await expect(
      runAction('fetchAllPages', {
        url,
        pagingMode: 'pageNumber',
        parameterName: 'page',
        maxPageCount: 3,
      }),
    ).rejects.toThrow('more than 3 pages');
  });
});

describe('waitForHttpStatus', () => {
  test('polls until the status matches', async () => {
    const { url } = await startLoopbackServer((_, index) => ({
      status: index < 2 ? 503 : 200,
      body: `Attempt ${index}`,
    }));
    expect((await runAction('waitForHttpStatus', { url })).body).toBe('Attempt 2');
  });

  test('times out with the last result', async () => {
    const { url } = await startLoopbackServer(() => ({ status: 503 }));
    await expect(runAction('waitForHttpStatus', { url, waitSeconds: 12 })).rejects.toThrow(
      'timed out after 12 s. Last result: HTTP 503',
    );
  });
});
