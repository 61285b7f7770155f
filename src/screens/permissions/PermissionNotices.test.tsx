import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../../test/components/render-with-runtime';
import { createTestRuntime } from '../../../test/support/test-runtime';
import { PermissionNotices } from './PermissionNotices';

const pressText = (text) => act(async () => void fireEvent.press(screen.getByText(text)));

/** Shows the reason for the microphone, which Android will answer with permissionAnswer. */
async function startRequest(permissionAnswer) {
  const testRuntime = await createTestRuntime();
  testRuntime.environment.conditions.setState({
    defaultPermissionStatus: 'denied',
    permissionAnswer,
  });
  await renderWithRuntime(<PermissionNotices permissionNames={['microphone']} />, testRuntime);
  await pressText('Allow');
  return testRuntime.platform.permissions;
}

test('Not now makes no request', async () => {
  const permissions = await startRequest('granted');
  await pressText('Not now');
  expect(await permissions.getStatus('microphone')).toBe('denied');
});

test('a granted permission loses its notice', async () => {
  await startRequest('granted');
  await pressText('Continue');
  expect(screen.queryByText('Allow')).toBeNull();
});

test('a blocked permission leads to the settings of the app', async () => {
  const openAppSettings = jest.spyOn(await startRequest('blocked'), 'openAppSettings');
  await pressText('Continue');
  await pressText('Open settings');
  expect(openAppSettings).toHaveBeenCalledTimes(1);
});
