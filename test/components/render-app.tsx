import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestRuntime } from '../support/test-runtime';

/** Renders the whole app past Setup. Navigate with navigationRef inside act. */
export async function renderApp(existingTestRuntime?) {
  const testRuntime = existingTestRuntime ?? (await createTestRuntime());
  await testRuntime.runtime.settings.updateSettings({ isSetupDone: true });
  render(<App runtime={testRuntime.runtime} />);
  await act(async () => {});
  return testRuntime;
}
