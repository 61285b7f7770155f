import { VariableTracker } from './debug-snapshot';

test('a list that changes in place between two pauses is marked as changed', () => {
  const items = [1];
  const session = {
    listVariables: () => [
      { name: 'items', value: items, scope: 'local' },
      { name: 'count', value: 1, scope: 'local' },
    ],
  };
  const tracker = new VariableTracker();
  tracker.recordPause(session);
  items.push(2);
  tracker.recordPause(session);
  expect(tracker.listVariables(session).map(({ isChanged }) => isChanged)).toEqual([true, false]);
});
