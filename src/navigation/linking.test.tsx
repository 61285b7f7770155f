import { getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';

test.each([
  ['run/r1', { name: 'RunDetail', params: { runId: 'r1' } }],
  ['macro/m1', { name: 'Editor', params: { macroId: 'm1' } }],
  ['permissions', { name: 'Permissions' }],
])('the link %s opens its screen above the tabs', (path, expectedRoute) => {
  expect(getStateFromPath(path, linking.config).routes).toMatchObject([
    { name: 'Tabs' },
    expectedRoute,
  ]);
});
