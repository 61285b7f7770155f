import type { Page } from 'playwright-core';
import type { StepParams } from '../../../src/macro/macro';
import { openActionPicker, openStepForm } from '../../browser/harness/step-form';
import type { Scene } from '../scene';

const EARLIER_STEPS = [
  {
    actionType: 'setVariable',
    params: { variableName: 'reading', valueType: 'number', value: 48213 },
  },
  {
    actionType: 'setVariable',
    params: { variableName: 'message', valueType: 'text', value: 'Paid 42.50' },
  },
];

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

/** params replace those of the action's example. */
function defineFormScene(
  name: string,
  actionType: string,
  params: StepParams = {},
  prepare?: Scene['prepare'],
): Scene {
  return {
    name: `step-form-${name}`,
    async prepare(page) {
      const example = await page.evaluate(
        (type) => JSON.stringify(window.tapwren.runtime.registry.get(type)?.example),
        actionType,
      );
      await openStepForm(page, [
        ...EARLIER_STEPS,
        { actionType, params: { ...JSON.parse(example), ...params } },
      ]);
      await prepare?.(page);
      // The live result is debounced.
      await page.waitForTimeout(400);
    },
  };
}

async function openPicker(page: Page): Promise<void> {
  await page.evaluate(() =>
    window.tapwren.runtime.settings.updateSettings({
      recentActionTypes: ['waitForDuration', 'evaluateCondition', 'setVariable'],
    }),
  );
  await openActionPicker(page, [{ actionType: 'openApp', params: { appIdentifier: 'Clock' } }]);
}

const searchActions = (query: string) => async (page: Page) => {
  await openPicker(page);
  await page.getByRole('searchbox').fill(query);
};

const CONDITIONS = [
  { leftOperand: '{{reading}}', operator: 'greaterThan', rightOperand: '{{lastReading}}' },
  { leftOperand: '{{message}}', operator: 'contains', rightOperand: 'paid', ignoreCase: true },
];
const ELEMENT = {
  alternatives: [{ resourceId: 'submit' }, { text: 'Submit reading' }],
  label: 'Submit reading',
};

export const scenes: Scene[] = [
  { name: 'picker-overview', prepare: openPicker },
  { name: 'picker-search', prepare: searchActions('delte') },
  { name: 'picker-no-matches', prepare: searchActions('qqqq') },
  {
    name: 'picker-category',
    async prepare(page) {
      await openPicker(page);
      await pressButton(page, /^Logic, /);
    },
  },
  {
    name: 'picker-connectors',
    async prepare(page) {
      await openPicker(page);
      await pressButton(page, /^Integrations, /);
    },
  },
  defineFormScene('element', 'tapElement', { element: ELEMENT, timeoutSeconds: 900 }, (page) =>
    pressButton(page, 'Done'),
  ),
  defineFormScene('element-criteria', 'tapElement', { element: ELEMENT }, (page) =>
    pressButton(page, /How it is found/),
  ),
  defineFormScene('point', 'tapPoint'),
  defineFormScene('app', 'openApp', {}, (page) => pressButton(page, /^App/)),
  defineFormScene('conditions', 'evaluateCondition', { conditions: CONDITIONS }),
  defineFormScene('text', 'writeLog', {
    message: 'The meter shows {{reading}} kWh, which is {{reading - 48190}} more than last time',
  }),
  defineFormScene('variable-list', 'writeLog', {}, (page) =>
    pressButton(page, /^Insert a variable/),
  ),
  defineFormScene('formula', 'writeLog', {}, async (page) => {
    await pressButton(page, /^Insert a variable/);
    await pressButton(page, 'Formula');
  }),
  defineFormScene('weekdays', 'matchDayOfWeek'),
  defineFormScene('date', 'formatDate', { date: '2027-01-11T09:30' }),
  defineFormScene('calendar', 'formatDate', { date: '2027-01-11T09:30' }, (page) =>
    pressButton(page, /2027/),
  ),
  defineFormScene('http', 'sendHttpRequest'),
  defineFormScene('not-connected', 'telegram.sendMessage'),
  defineFormScene('test-risky', 'sendSms', {}, (page) => pressButton(page, 'Test this step')),
  defineFormScene('test-running', 'tapText', {}, async (page) => {
    await pressButton(page, 'Test this step');
    await pressButton(page, /^Run/);
  }),
  defineFormScene('pattern', 'matchAllRegex', { text: '{{message}}', pattern: '\\d+' }),
  defineFormScene('rows', 'sortTable'),
  defineFormScene('code', 'runShellCommand', {
    command:
      '# Count the photos\nfor name in /sdcard/DCIM/*; do\n  echo "$name" {{reading}}\ndone | wc -l',
  }),
  defineFormScene('test', 'incrementVariable', { variableName: 'reading' }, (page) =>
    pressButton(page, 'Test this step'),
  ),
];
