import { act, screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../test/components/render-with-runtime';
import { buildStep } from '../../test/support/test-runtime';
import { useRunBanners } from './useRunBanners';

function RunBanners() {
  useRunBanners();
  return null;
}

test('a manual run that succeeds shows a banner', async () => {
  const { runSteps } = await renderWithRuntime(<RunBanners />);
  await act(() => runSteps([]));
  expect(screen.getByText('Macro 1 finished')).toBeOnTheScreen();
});

test('a triggered run that succeeds shows no banner', async () => {
  const { runSteps } = await renderWithRuntime(<RunBanners />);
  await act(() => runSteps([], { cause: 'schedule' }));
  expect(screen.queryByText('Macro 1 finished')).toBeNull();
});

test('a triggered run that fails shows a banner', async () => {
  const { runSteps } = await renderWithRuntime(<RunBanners />);
  await act(() =>
    runSteps([buildStep('setVariable', { variableName: 'total', value: '{{missing}}' })], {
      cause: 'schedule',
    }),
  );
  expect(screen.getByText('Macro 1 failed')).toBeOnTheScreen();
});
