import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithRuntime } from '../../../test/components/render-with-runtime';
import { createTestRuntime } from '../../../test/support/test-runtime';
import {
  defineDateTimeParam,
  defineDurationParam,
  defineListParam,
  defineNumberParam,
  defineSecretParam,
  defineTextParam,
  defineWeekdaysParam,
} from '../../actions/params';
import { ParamFields } from './ParamFields';

let testRuntime;
beforeAll(async () => {
  testRuntime = await createTestRuntime();
});

/** Renders one parameter labelled "Field" and returns a function that reads its stored value. */
async function renderField(param, initialValue?, error?) {
  let storedValue;
  function Form() {
    const [values, setValues] = useState({ field: initialValue });
    storedValue = values.field;
    return (
      <ParamFields
        definitions={{ field: param }}
        texts={{ params: { field: 'Field' } }}
        values={values}
        errors={error && { field: error }}
        onChange={setValues}
      />
    );
  }
  await renderWithRuntime(<Form />, testRuntime);
  return () => storedValue;
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressText = (text) => act(async () => fireEvent.press(screen.getByText(text)));

test('a number keeps the typed text while it stores the number', async () => {
  const getValue = await renderField(defineNumberParam());
  typeText('Field', '1,50');
  expect([screen.getByLabelText('Field').props.value, getValue()]).toEqual(['1,50', 1.5]);
});

test('changing the unit of a duration keeps the typed amount', async () => {
  const getValue = await renderField(defineDurationParam(), 5);
  await pressText('seconds');
  await pressText('minutes');
  expect(getValue()).toBe(300);
});

test('Backspace removes a whole variable', async () => {
  const getValue = await renderField(defineTextParam(), 'Hi {{name}}!');
  typeText('Field', 'Hi {{name}!');
  expect(getValue()).toBe('Hi !');
});

test('a new secret is stored as a reference', async () => {
  const getValue = await renderField(defineSecretParam());
  await pressText('Field');
  await pressText('New secret');
  typeText('Name', 'pin');
  typeText('Secret value', '4711');
  await pressText('Save');
  expect([getValue(), await testRuntime.runtime.secrets.findSecret('pin')]).toEqual([
    '{{secret.pin}}',
    '4711',
  ]);
});

test('weekdays are stored in calendar order', async () => {
  const getValue = await renderField(defineWeekdaysParam(), ['friday']);
  await pressText('Mo');
  expect(getValue()).toEqual(['monday', 'friday']);
});

test('a typed time joins the date with a two-digit hour', async () => {
  const getValue = await renderField(defineDateTimeParam(), '2027-03-01');
  typeText('Field, time', '730');
  expect(getValue()).toBe('2027-03-01T07:30');
});

test('a number in a list stays a number when it is cleared and retyped', async () => {
  const getValue = await renderField(defineListParam(), [1, '007']);
  typeText('Item 1', '');
  typeText('Item 1', '2');
  typeText('Item 2', '008');
  expect(getValue()).toEqual([2, '008']);
});

test('an error under More options opens that section', async () => {
  await renderField(defineNumberParam({ isAdvanced: true }), undefined, 'Enter a number.');
  expect(screen.getByText('Enter a number.')).toBeTruthy();
});
