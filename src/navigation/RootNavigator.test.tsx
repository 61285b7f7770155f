import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/components/render-app';

test('pressing a tab selects it', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Logs' }));
  expect(await screen.findByRole('tab', { name: 'Logs', selected: true })).toBeOnTheScreen();
});
