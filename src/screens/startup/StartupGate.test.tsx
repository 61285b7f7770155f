import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createTestRuntime } from '../../../test/support/test-runtime';
import { PlatformError } from '../../platform/platform-error';
import { createRuntimeLoader } from '../../runtime/runtime-loader';
import { StartupGate } from './StartupGate';

async function renderWithCorruptDatabase() {
  const { platform } = await createTestRuntime();
  const archiveDatabase = jest.fn(async () => undefined);
  const queryRows = (...parameters) =>
    archiveDatabase.mock.calls.length === 0
      ? Promise.reject(new PlatformError('DATABASE_CORRUPT', 'malformed'))
      : platform.database.queryRows(...parameters);
  const runtimeLoader = createRuntimeLoader(
    { ...platform, database: { ...platform.database, queryRows } },
    archiveDatabase,
  );
  render(<StartupGate runtimeLoader={runtimeLoader}>{() => <Text>Started</Text>}</StartupGate>);
  await screen.findByText(/database is damaged/);
  return archiveDatabase;
}

test('a corrupt database is reported and not replaced', async () => {
  expect(await renderWithCorruptDatabase()).not.toHaveBeenCalled();
});

test('the app starts empty once the user confirms it', async () => {
  await renderWithCorruptDatabase();
  fireEvent.press(screen.getByRole('button', { name: 'Start empty' }));
  await screen.findByText('Start without your macros?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Start empty' }).at(-1));
  expect(await screen.findByText('Started')).toBeTruthy();
});
