import { TEST_API_KEY } from '../../dev/stand-ins/ai/test-api-key';
import { mapValues } from 'es-toolkit';
import { ALL_ACTIONS } from '../../src/actions/all-actions';
import { CONNECTORS } from '../../src/integrations/catalog';
import { getActionType, getFields } from '../../src/integrations/connector';
import { findRunDetail } from '../../src/library/run-detail';
import { buildRunReport } from '../../src/library/run-report';
import { createConnectorRuntime } from '../support/connector-harness';
import { buildStep, createTestRuntime } from '../support/test-runtime';

/** Valid as Base32, so that it also serves as a one-time-password seed. */
const MARKER = 'MARKERSECRETVALUE234';

/** One example step for each action that has a secret parameter, with value in each of them. */
function buildSecretSteps(value) {
  return ALL_ACTIONS.flatMap(({ type, params, example }) => {
    const secretNames = Object.keys(params).filter((name) => params[name].kind === 'secret');
    const secrets = Object.fromEntries(secretNames.map((name) => [name, value]));
    const auth = 'authType' in params ? { authType: 'bearer', retryCount: 0 } : {};
    return secretNames.length > 0
      ? [
          buildStep(type, {
            ...example,
            ...auth,
            ...secrets,
            outputName: 'output',
            onError: 'continue',
          }),
        ]
      : [];
  });
}

async function readEverythingStored({ runtime, environment }) {
  const { text } = await runtime.library.exportBackup();
  return (
    Buffer.from(environment.database.exportBytes()) +
    text +
    (await environment.storage.getItem('settings'))
  );
}

/** Offline, so that the examples' addresses are never contacted. */
async function createOfflineRuntime() {
  const context = await createTestRuntime();
  context.environment.conditions.setState({ isOnline: false });
  return context;
}

test.each([false, true])(
  'a stored secret that every secret parameter uses is not stored or shown (dry run: %s)',
  async (isDry) => {
    const context = await createOfflineRuntime();
    await context.runtime.secrets.setSecret('marker', MARKER);
    const result = await context.runSteps(buildSecretSteps('{{secret.marker}}'), { isDry });
    expect(result.log.entries.length).toBeGreaterThan(15);
    const report = await buildRunReport(
      context.runtime,
      await findRunDetail(context.runtime, result.run.id),
    );
    expect(JSON.stringify([result, report]) + (await readEverythingStored(context))).not.toContain(
      MARKER,
    );
  },
);

test('a secret that an imported macro holds as text is neither logged nor exported', async () => {
  const { runSteps, runtime } = await createOfflineRuntime();
  const result = await runSteps(buildSecretSteps(MARKER));
  expect(JSON.stringify([result, await runtime.library.exportBackup()])).not.toContain(MARKER);
});

test('an AI key and the server PIN are not stored outside the keystore', async () => {
  const context = await createTestRuntime();
  await context.runtime.ai.providers.saveApiKey('openai', TEST_API_KEY);
  await context.runtime.server.localServer.setPin('864213');
  await context.runSteps([buildStep('completePrompt', { prompt: 'Hello' })]);
  expect(await readEverythingStored(context)).not.toMatch(new RegExp(`${TEST_API_KEY}|864213`));
});

test('no connector logs its credentials when the service echoes the request in an error', async () => {
  const context = await createConnectorRuntime();
  for (const connector of CONNECTORS) {
    const secretFields = Object.entries(getFields(connector)).filter(
      ([, { type }]) => type === 'secret',
    );
    await context.saveConnection(
      connector.id,
      mapValues(Object.fromEntries(secretFields), () => MARKER),
      { values: { accessToken: MARKER } },
    );
    context.service.respond = ({ url, query, headers }) => ({
      status: 400,
      body: { message: JSON.stringify([headers.authorization, url, query]) },
    });
    const actionType = getActionType(connector, Object.keys(connector.operations)[0]);
    await context.runSteps([
      buildStep(actionType, context.runtime.registry.get(actionType).example),
    ]);
  }
  expect(await readEverythingStored(context)).not.toContain(MARKER);
});
