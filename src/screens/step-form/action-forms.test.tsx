import { act, screen } from '@testing-library/react-native';
import { mapValues, uniqBy } from 'es-toolkit';
import { renderWithRuntime } from '../../../test/components/render-with-runtime';
import { ALL_ACTIONS } from '../../actions/all-actions';
import { getRequiredPermissions } from '../../engine/action-definition';
import { applyDefaults } from '../../engine/param-definition';
import { validateParams } from '../../engine/step-validation';
import { RuntimeContext } from '../../hooks/useRuntime';
import { i18n } from '../../i18n/i18n';
import { createConnectorActions } from '../../integrations/actions/connector-actions';
import { findParamControl } from './controls/control-registry';
import { StepFields } from './StepFields';

// Drawing the icons of several thousand fields would take most of this file's time.
jest.mock('../../components/Icon', () => ({ Icon: () => null }));

const CONNECTOR_ACTIONS = createConnectorActions();

/** Lists each parameter, and each field of a rows parameter, under the name that its texts use. */
function listParams(definitions, prefix = '') {
  return Object.entries(definitions).flatMap(([name, param]) => [
    { name: prefix + name, param },
    ...(param.kind === 'rows' ? listParams(param.settings.fields, `${prefix}${name}.`) : []),
  ]);
}

function listMissingTexts(action) {
  const texts = action.getTexts();
  const missingNames = ['title', 'description', 'keywords', 'sentence'].filter(
    (name) => !texts[name],
  );
  for (const { name, param } of listParams(action.params)) {
    if (!texts.params?.[name] && !param.labelKey) {
      missingNames.push(`params.${name}`);
    }
    const { options = [], optionKeyPrefix, isVerbatim } = param.settings;
    for (const option of isVerbatim ? [] : options) {
      if (!texts.options?.[name]?.[option] && !i18n.exists(`${optionKeyPrefix}.${option}`)) {
        missingNames.push(`options.${name}.${option}`);
      }
    }
  }
  return missingNames;
}

/** Returns one line for each defect that listDefects finds in any action. */
function collectDefects(listDefects) {
  return [...ALL_ACTIONS, ...CONNECTOR_ACTIONS].flatMap((action) =>
    listDefects(action).map((defect) => `${action.type}: ${defect}`),
  );
}

test('every action has all its texts', () => {
  expect(collectDefects(listMissingTexts)).toEqual([]);
});

test('the example of every action is valid', () => {
  expect(
    collectDefects(({ params, example }) => Object.entries(validateParams(params, example))),
  ).toEqual([]);
});

test('every action lists its permissions for an empty form', () => {
  for (const action of ALL_ACTIONS) {
    expect(getRequiredPermissions(action, applyDefaults(action.params, {}))).toBeInstanceOf(Array);
  }
});

test('every parameter kind has a control', () => {
  const listUnknownKinds = ({ params }) =>
    listParams(params)
      .map(({ param }) => param.kind)
      .filter((kind) => !findParamControl(kind));
  expect(collectDefects(listUnknownKinds)).toEqual([]);
});

test('the form of every action renders a control for each parameter', async () => {
  const { runtime } = await renderWithRuntime(<></>);
  const defects = [];
  // Connector forms are generated alike, so one for each set of parameter kinds stands for the rest.
  const connectorSamples = uniqBy(CONNECTOR_ACTIONS, ({ params }) =>
    [...new Set(Object.values(params).map(({ kind }) => kind))].sort().join(),
  );
  for (const action of [...ALL_ACTIONS, ...connectorSamples]) {
    const params = mapValues(action.params, (param) => ({
      ...param,
      isAdvanced: false,
      isVisible: undefined,
    }));
    screen.rerender(
      <RuntimeContext value={runtime}>
        <StepFields
          key={action.type}
          action={{ ...action, params }}
          params={action.example}
          errors={{}}
          onChange={() => {}}
        />
      </RuntimeContext>,
    );
    const renderedIds = screen
      .queryAllByTestId(/^param-/)
      .filter(({ children }) => children.length > 0)
      .map(({ props }) => props.testID);
    defects.push(
      ...Object.keys(params)
        .filter((name) => !renderedIds.includes(`param-${name}`))
        .map((name) => `${action.type}: ${name}`),
    );
    await act(async () => {});
  }
  expect(defects).toEqual([]);
}, 120_000);
