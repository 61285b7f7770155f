import { createDeviceTestRuntime } from '../../../test/support/device-test-runtime';

let phone;
beforeEach(async () => {
  phone = await createDeviceTestRuntime();
});

test('copied text is read back unchanged', async () => {
  await phone.runAction('setClipboardText', { text: 'Привет 😀' });

  expect(await phone.runAction('getClipboardText')).toBe('Привет 😀');
});

test('clearClipboard empties it', async () => {
  phone.setState({ clipboardText: 'secret' });

  await phone.runAction('clearClipboard');

  expect(phone.getState().clipboardText).toBe('');
});

test('text over the limit is refused', async () => {
  await expect(
    phone.runAction('setClipboardText', { text: '{{long}}' }, { long: 'x'.repeat(200_001) }),
  ).rejects.toThrow('holds up to');
});
