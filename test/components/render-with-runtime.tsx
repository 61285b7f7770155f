import { act } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { createTestRuntime } from '../support/test-runtime';
import { renderUi } from './render-ui';

/** Renders element on the real runtime with stand-ins, and lets its first loads settle. */
export async function renderWithRuntime(element: ReactElement, existingTestRuntime?) {
  const testRuntime = existingTestRuntime ?? (await createTestRuntime());
  renderUi(<RuntimeContext value={testRuntime.runtime}>{element}</RuntimeContext>);
  await act(async () => {});
  return testRuntime;
}
