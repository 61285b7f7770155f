import { createActionSearch } from './action-search';
import { ALL_ACTIONS } from './all-actions';

const searchActions = createActionSearch(ALL_ACTIONS);
const listTypes = (query) => searchActions(query).map(({ type }) => type);

test.each([
  ['sleep', 'waitForDuration'],
  ['delay', 'waitForDuration'],
  ['dealy', 'waitForDuration'],
  ['set varaible', 'setVariable'],
  ['SET VAR', 'setVariable'],
  ['click', 'tapElement'],
  ['torch', 'setFlashlight'],
])('%j finds %s among the first three results', (query, actionType) => {
  expect(listTypes(query).slice(0, 3)).toContain(actionType);
});

test('a word with one wrong letter finds that word before less similar ones', () => {
  expect(searchActions('delte')[0].getTexts().title).toMatch(/^Delete /);
});

test('the title of a built-in action finds that title first', () => {
  const titles = ALL_ACTIONS.filter(({ category }) => category !== 'integrations').map(
    (action) => action.getTexts().title,
  );
  expect(titles.map((title) => searchActions(title)[0].getTexts().title)).toEqual(titles);
});

test.each(['', '   ', 'qqqqqq', '(*['])('%j finds nothing', (query) => {
  expect(searchActions(query)).toEqual([]);
});
