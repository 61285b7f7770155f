import { TEST_API_KEY } from '../../dev/stand-ins/ai/test-api-key';
import { VirtualClock } from '../../dev/stand-ins/core/clocks';
import { connectFakeAi, connectLocalModel } from '../../test/support/fake-ai';
import { createTestRuntime } from '../../test/support/test-runtime';
import { createRuntime } from '../runtime/create-runtime';
import { defineObjectSchema } from './portable-schema';

const GIGABYTE = 1024 ** 3;
const SCHEMA = defineObjectSchema(
  { total: { type: 'number', minimum: 0 }, note: { type: 'string' } },
  ['total'],
);
const SIMPLE_SCHEMA = {
  type: 'object',
  properties: { total: { type: 'number' }, note: { type: 'string' } },
  required: ['total'],
  additionalProperties: false,
};
const IMAGE = { mimeType: 'image/jpeg', base64: 'AAAA' };

const EXPECTED_REQUESTS = {
  openai: {
    path: '/openai/v1/responses',
    headers: { authorization: `Bearer ${TEST_API_KEY}` },
    body: {
      model: 'gpt-stand-in',
      store: false,
      input: [
        {
          content: [
            { type: 'input_image', image_url: 'data:image/jpeg;base64,AAAA' },
            { type: 'input_text', text: 'Hi' },
          ],
        },
      ],
      text: {
        format: { type: 'json_schema', strict: true, schema: { required: ['total', 'note'] } },
      },
    },
  },
  anthropic: {
    path: '/anthropic/v1/messages',
    headers: { authorization: `Bearer ${TEST_API_KEY}`, 'anthropic-version': '2026-10-21' },
    body: {
      model: 'claude-stand-in',
      messages: [
        {
          content: [
            { type: 'image', source: { data: 'AAAA' } },
            { type: 'text', text: 'Hi' },
          ],
        },
      ],
      output_config: { format: { type: 'json_schema', schema: SIMPLE_SCHEMA } },
    },
  },
  gemini: {
    path: '/gemini/v1/models/gemini-stand-in:generateContent',
    headers: { 'x-goog-api-key': TEST_API_KEY },
    body: {
      store: false,
      contents: [{ parts: [{ inlineData: { data: 'AAAA' } }, { text: 'Hi' }] }],
      generationConfig: { responseMimeType: 'application/json', responseJsonSchema: SIMPLE_SCHEMA },
    },
  },
};

let app;
let fake;

beforeAll(async () => {
  app = await createTestRuntime();
});
afterEach(() => jest.restoreAllMocks());

describe.each(['openai', 'anthropic', 'gemini'])('%s over HTTP', (providerId) => {
  beforeEach(async () => {
    fake = await connectFakeAi(app, providerId);
  });

  test('a completion returns the text without the reasoning', async () => {
    await fake.replyWith('Hello');
    expect(await fake.client.complete('Hi')).toBe('Hello');
  });

  test("a request has the provider's shape", async () => {
    await fake.client.complete('Hi', SCHEMA, { images: [IMAGE] });
    expect(await fake.listRequests()).toMatchObject([EXPECTED_REQUESTS[providerId]]);
  });

  test('a 429 is retried after the delay in Retry-After', async () => {
    await fake.failWith('rateLimitThenSuccess');
    const startMs = app.clock.getElapsedMs();
    expect(await fake.client.complete('Hi')).toBe('Hello');
    expect(app.clock.getElapsedMs() - startMs).toBe(2000);
  });

  test.each([
    ['serverError', 'is having trouble', 2],
    ['malformedBody', 'could not be read', 1],
    ['refusal', 'declined to answer', 1],
    ['truncation', 'was cut off', 1],
  ])('%s fails with "%s" after %i requests', async (failureName, message, requestCount) => {
    await fake.failWith(failureName);
    await expect(fake.client.complete('Hi')).rejects.toThrow(message);
    expect(await fake.listRequests()).toHaveLength(requestCount);
  });

  test('a hang ends at the 60 s timeout', async () => {
    // The transport's timer is real, so the test runs it a thousand times faster.
    const { sendRequest } = app.platform.http;
    const spy = jest
      .spyOn(app.platform.http, 'sendRequest')
      .mockImplementation((request) =>
        sendRequest({ ...request, timeoutMs: request.timeoutMs / 1000 }),
      );
    await fake.failWith('hang');
    await expect(fake.client.complete('Hi')).rejects.toThrow('did not answer within 60 s');
    expect(spy.mock.calls.map(([request]) => request.timeoutMs)).toEqual([60_000]);
  });

  test('output that is not JSON fails a request with a schema', async () => {
    await fake.replyWith('The total is 5.');
    await expect(fake.client.complete('Hi', SCHEMA)).rejects.toThrow('could not be read');
  });

  test('offline, the provider is unreachable', async () => {
    fake.goOffline();
    await expect(fake.client.complete('Hi')).rejects.toThrow(/^AI provider unreachable$/);
  });

  test('a key that the provider refuses does not replace the stored one', async () => {
    await expect(app.runtime.ai.providers.saveApiKey(providerId, 'another-key')).rejects.toThrow(
      'did not accept the API key',
    );
    expect(await app.platform.keystore.getSecret(`ai.${providerId}`)).toBe(TEST_API_KEY);
  });

  test('the model list holds only usable text models', async () => {
    expect(await app.runtime.ai.providers.listModels(providerId)).toHaveLength(2);
  });
});

describe('any cloud provider', () => {
  beforeEach(async () => {
    fake = await connectFakeAi(app);
  });

  test.each([
    ['OpenAI', 429, { type: 'insufficient_quota' }],
    ['Anthropic', 402, { type: 'billing_error' }],
    [
      'Gemini',
      429,
      { code: 429, details: [{ violations: [{ quotaId: 'RequestsPerDayPerModel' }] }] },
    ],
  ])("%s's exhausted quota is named and not retried", async (_name, status, error) => {
    await app.environment.host.aiServer.setReplies([{ response: { status, body: { error } } }]);
    await expect(fake.client.complete('Hi')).rejects.toThrow('quota or credit is used up');
  });

  test('a Retry-After above a minute fails at once', async () => {
    const response = { status: 429, headers: { 'retry-after': '3600' } };
    await app.environment.host.aiServer.setReplies([{ response }]);
    await expect(fake.client.complete('Hi')).rejects.toThrow('too many requests');
  });

  test('an error text never quotes the key', async () => {
    const response = { status: 403, body: { error: { message: `Denied: ${TEST_API_KEY}` } } };
    await app.environment.host.aiServer.setReplies([{ response }]);
    await expect(fake.client.complete('Hi')).rejects.toThrow('rejected the request: Denied: …');
  });

  test('cancelling ends a pending request', async () => {
    await fake.failWith('hang');
    const controller = new AbortController();
    const completion = fake.client.complete('Hi', undefined, { signal: controller.signal });
    setTimeout(() => controller.abort(), 20);
    await expect(completion).rejects.toThrow();
  });

  test('a bound that the provider cannot enforce is checked on the answer', async () => {
    await fake.replyWith({ total: -1 });
    await expect(fake.client.complete('Hi', SCHEMA)).rejects.toThrow('does not match');
  });

  test('null for an optional property counts as absent', async () => {
    await fake.replyWith({ total: 1, note: null });
    expect(await fake.client.complete('Hi', SCHEMA)).toEqual({ total: 1 });
  });

  test('the database holds the alias of a key and not the key', async () => {
    const documents = JSON.stringify(
      await app.platform.database.queryRows('SELECT * FROM documents'),
    );
    expect(documents).toContain('ai.openai');
    expect(documents).not.toContain(TEST_API_KEY);
  });

  test('the providers are restored after a restart', async () => {
    const restarted = await createRuntime(app.platform);
    expect(restarted.ai.providers.getProvider('default').model).toBe('gpt-stand-in');
  });

  test('removing the default provider deletes its key and selects no other', async () => {
    const { providers } = app.runtime.ai;
    await providers.saveApiKey('gemini', TEST_API_KEY);
    await providers.removeProvider(providers.getProvider('openai'));
    expect(await app.platform.keystore.getSecret('ai.openai')).toBeNull();
    expect(() => providers.getProvider('default')).toThrow('No AI provider is set as the default');
  });
});

describe('the local model', () => {
  let clock;
  let localApp;
  let simulated;
  let client;

  const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 10));

  function importFile(fields, options = {}) {
    simulated.pickedFile = { name: 'other.gguf', sizeBytes: GIGABYTE, header: 'GGUF', ...fields };
    return localApp.runtime.ai.providers.importModelFile(
      { ...simulated.pickedFile, uri: 'content://other' },
      { signal: new AbortController().signal, onProgress: () => undefined, ...options },
    );
  }

  beforeEach(async () => {
    clock = new VirtualClock(false);
    localApp = await createTestRuntime({ clock });
    simulated = await connectLocalModel(localApp);
    const { providers } = localApp.runtime.ai;
    client = providers.createClient(providers.getProvider('local'));
  });

  test('it answers offline, constrained by the schema', async () => {
    localApp.environment.conditions.setState({ isOnline: false });
    simulated.replies = [{ json: { total: 3 } }];
    expect(await client.complete('Hi', SCHEMA)).toEqual({ total: 3 });
    expect(simulated.requests[0].schema).toEqual(SIMPLE_SCHEMA);
  });

  test('it is loaded by the first request and released after an idle minute', async () => {
    const states = [simulated.isLoaded];
    await client.complete('Hi');
    states.push(simulated.isLoaded);
    await clock.advanceTime(60_000);
    await flushPromises();
    expect([...states, simulated.isLoaded]).toEqual([false, true, false]);
  });

  test('a cancelled generation lets the next request run', async () => {
    simulated.replies = [{ hangs: true }, { text: 'Second' }];
    const controller = new AbortController();
    const first = client
      .complete('Hi', undefined, { signal: controller.signal })
      .catch(() => 'cancelled');
    const second = client.complete('Hi');
    await flushPromises();
    controller.abort();
    expect(await Promise.all([first, second])).toEqual(['cancelled', 'Second']);
  });

  test('a generation that does not end times out', async () => {
    simulated.replies = [{ hangs: true }];
    const completion = client.complete('Hi').catch((error) => error.message);
    await flushPromises();
    await clock.advanceTime(300_000);
    expect(await completion).toContain('did not answer within 300 s');
  });

  test.each([
    [{ name: 'photo.jpg' }, 'not a GGUF model'],
    [{ header: '<htm' }, 'not a GGUF model'],
    [{ sizeBytes: 30 * GIGABYTE }, 'too much for this phone'],
  ])('the file %j is refused, and the previous model stays', async (fields, message) => {
    await expect(importFile(fields)).rejects.toThrow(message);
    expect([...simulated.fileSizes.values()]).toEqual([0.8 * GIGABYTE]);
  });

  test('a file larger than the free storage is refused', async () => {
    simulated.freeBytes = 1000;
    await expect(importFile({})).rejects.toThrow('of free storage');
  });

  test('a new file replaces the previous one', async () => {
    await importFile({});
    expect([...simulated.fileSizes.values()]).toEqual([GIGABYTE]);
  });
});
