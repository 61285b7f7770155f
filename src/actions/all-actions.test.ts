import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { listStepVariables, validateParams } from '../engine/step-validation';
import { ALL_ACTIONS } from './all-actions';

/** What the runtime itself needs, and what a dry run reads for real. */
const ALLOWED_SERVICE_NAMES = [
  'clock',
  'database',
  'random',
  'keyDerivation',
  'keystore',
  'keyValueStorage',
  'permissions',
  'appLifecycle',
  'fileSystem',
];

// queryTableWithSql executes its statements on a database in memory.
const READ_ONLY_CALLS = ['userDatabases.executeStatements', 'apps.listApps', 'apps.getAppDetails'];

/** Makes every other service throw, and records the calls in case an action swallows the error. */
function forbidEffects(platform, calls) {
  for (const [serviceName, service] of Object.entries(platform)) {
    if (ALLOWED_SERVICE_NAMES.includes(serviceName) || serviceName.startsWith('simulated')) {
      continue;
    }
    const prototype = Object.getPrototypeOf(service);
    const methodNames = [
      ...Object.keys(service),
      ...(prototype === Object.prototype ? [] : Object.getOwnPropertyNames(prototype)),
    ];
    for (const methodName of methodNames.filter(
      (name) =>
        typeof service === 'object' &&
        name !== 'constructor' &&
        typeof service[name] === 'function',
    )) {
      service[methodName] = () => {
        calls.push(`${serviceName}.${methodName}`);
        throw new Error(`A dry run called ${serviceName}.${methodName}.`);
      };
    }
  }
}

test('action types are unique', () => {
  const types = ALL_ACTIONS.map(({ type }) => type);
  expect(types.filter((type, index) => types.indexOf(type) !== index)).toEqual([]);
});

test('every example is valid', () => {
  const errors = ALL_ACTIONS.map(({ type, params, example }) => [
    type,
    validateParams(params, example),
  ]);
  expect(errors.filter(([, messages]) => Object.keys(messages).length > 0)).toEqual([]);
});

test('every suggested next action exists', () => {
  const types = new Set(ALL_ACTIONS.map(({ type }) => type));
  expect(
    ALL_ACTIONS.flatMap(({ suggestedNextTypes = [] }) => suggestedNextTypes).filter(
      (type) => !types.has(type),
    ),
  ).toEqual([]);
});

test('a dry run of every example has no effect and simulates each step that would have one', async () => {
  const { runtime, platform, runSteps } = await createTestRuntime();
  const providers = Object.assign({}, ...Object.values(runtime).map((feature) => feature.effects));
  const calls = [];
  const unsimulatedTypes = [];
  forbidEffects(platform, calls);
  for (const action of runtime.registry.values()) {
    const { required } = listStepVariables(action, action.example);
    const secretNames = required
      .filter((name) => name.startsWith('secret.'))
      .map((name) => name.slice('secret.'.length));
    await Promise.all(
      secretNames.map((name) => runtime.secrets.setSecret(name, 'JBSWY3DPEHPK3PXP')),
    );
    const inputs = Object.fromEntries(
      required
        .filter((name) => !/^(secret\.|trigger$|loop$|error$)/.test(name))
        .map((name) => [name, 'sample']),
    );
    const { log } = await runSteps([buildStep(action.type, action.example)], {
      isDry: true,
      inputs,
    });
    const hasEffect = action.effects.some((effect) => !providers[effect].isReadOnly);
    if (hasEffect && !log.entries[0].message.startsWith('simulated')) {
      unsimulatedTypes.push(`${action.type}: ${log.entries[0].message}`);
    }
  }
  const effectCalls = calls.filter((call) => !READ_ONLY_CALLS.includes(call));
  expect({ effectCalls, unsimulatedTypes }).toEqual({ effectCalls: [], unsimulatedTypes: [] });
}, 60_000);
