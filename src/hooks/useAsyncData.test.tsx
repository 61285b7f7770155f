import { act, renderHook } from '@testing-library/react-native';
import { useAsyncData } from './useAsyncData';

test('a result that arrives after a newer one is ignored', async () => {
  let resolveSlowLoad;
  const loadSlowly = () => new Promise((resolve) => (resolveSlowLoad = resolve));
  const { result, rerender } = renderHook((loadData) => useAsyncData(loadData), {
    initialProps: loadSlowly,
  });
  await act(async () => rerender(async () => 'new'));
  await act(async () => resolveSlowLoad('old'));
  expect(result.current.data).toBe('new');
});

test('a reload clears the error of a failed load', async () => {
  const loadData = jest
    .fn()
    .mockRejectedValueOnce(new Error('Disk full.'))
    .mockResolvedValue('rows');
  const { result } = renderHook(() => useAsyncData(loadData));
  await act(async () => {});
  expect(result.current.error.message).toBe('Disk full.');
  await act(async () => result.current.reload());
  expect(result.current).toMatchObject({ data: 'rows', error: undefined });
});
