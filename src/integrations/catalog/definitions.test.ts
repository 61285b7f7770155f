import { existsSync } from 'node:fs';
import { i18n } from '../../i18n/i18n';
import { getFields, getParams, needsConnection, splitOperationName } from '../connector';
import { connectorSchema } from '../connector-schema';
import { listSetupSteps } from '../connector-texts';
import { CONNECTORS } from '.';

const PLACEHOLDER_PATTERN = /\{(\w+)[|}]|"\$(?:each|if)":"(\w+)"/g;

function listPlaceholderNames(template) {
  const source = JSON.stringify(template, (key, value) =>
    key === 'graphql' ? value.variables : value,
  );
  return [...source.matchAll(PLACEHOLDER_PATTERN)].map((match) => match[1] ?? match[2]);
}

function listTextKeys(connector) {
  const operations = Object.entries(connector.operations);
  const inputs = [getFields(connector), ...operations.map(([, operation]) => getParams(operation))];
  return [
    ...operations.flatMap(([name]) => {
      const { verb, noun } = splitOperationName(name);
      return [`verb.${verb}`, `noun.${noun}`];
    }),
    ...inputs
      .flatMap(Object.entries)
      .flatMap(([name, { label, options = [] }]) => [
        `label.${label ?? name}`,
        ...(Array.isArray(options) ? [] : Object.keys(options)).map((option) => `option.${option}`),
      ]),
  ].map((key) => `connector.${key}`);
}

function listPlaceholderDefects(connector, [operationName, operation]) {
  const { params = {}, sentence = '', ...templates } = operation;
  const savedNames = [...(operation.before ?? []), connector.auth.exchange ?? { save: {} }].flatMap(
    ({ save }) => Object.keys(save),
  );
  const paramNames = Object.keys(getParams(operation));
  const knownNames = [...paramNames, ...Object.keys(getFields(connector)), ...savedNames];
  const usedNames = listPlaceholderNames(templates);
  return [
    ...usedNames.filter((name) => !knownNames.includes(name)).map((name) => `unknown {${name}}`),
    ...Object.keys(params)
      .filter((name) => !usedNames.includes(name))
      .map((name) => `unused ${name}`),
    ...listPlaceholderNames(sentence)
      .filter((name) => !paramNames.includes(name))
      .map((name) => `unknown {${name}} in the sentence`),
    ...paramNames
      .filter((name) => ['outputName', 'onError', 'timeoutSeconds'].includes(name))
      .map((name) => `reserved name ${name}`),
  ].map((defect) => `${operationName}: ${defect}`);
}

test('connector ids are unique', () => {
  const ids = CONNECTORS.map(({ id }) => id);
  expect(ids.filter((id, index) => ids.indexOf(id) !== index)).toEqual([]);
});

describe.each(CONNECTORS)('$category $id', ({ category, ...connector }) => {
  test('matches the schema', () => {
    expect(connectorSchema.safeParse(connector).error?.issues).toBeUndefined();
  });

  test('has every text', () => {
    expect([...new Set(listTextKeys(connector))].filter((key) => !i18n.exists(key))).toEqual([]);
  });

  test('says where to get its credentials', () => {
    const hasGuide = connector.credentialsUrl || listSetupSteps(connector).length > 0;
    expect(Boolean(hasGuide) || !needsConnection(connector)).toBe(true);
  });

  test('has a brand icon or a colour', () => {
    const hasIcon = existsSync(`node_modules/simple-icons/icons/${connector.icon}.svg`);
    expect(connector.icon ? hasIcon : connector.color !== undefined).toBe(true);
  });

  test('uses every parameter and no unknown placeholder', () => {
    expect(
      Object.entries(connector.operations).flatMap((entry) =>
        listPlaceholderDefects(connector, entry),
      ),
    ).toEqual([]);
  });
});
