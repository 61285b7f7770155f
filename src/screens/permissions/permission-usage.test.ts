import { createTestRuntime } from '../../../test/support/test-runtime';
import { findTemplate } from '../../templates/template-catalog';
import { buildTemplateDraft, saveTemplateDraft } from '../../templates/template-macro';
import { loadPermissionUsage } from './permission-usage';

async function loadUsageWithNotificationTrigger(enabled: boolean) {
  const { runtime } = await createTestRuntime();
  const draft = buildTemplateDraft(findTemplate('bankNotificationsToCsv')!, { app: 'Bank' });
  await saveTemplateDraft(runtime, { ...draft, name: 'Payments' }, enabled);
  return loadPermissionUsage(runtime);
}

test('a permission that only a trigger needs is used by its macro', async () => {
  const usage = await loadUsageWithNotificationTrigger(true);
  expect(usage.get('notificationAccess')).toEqual(['Payments']);
});

test('a disabled trigger uses no permission', async () => {
  const usage = await loadUsageWithNotificationTrigger(false);
  expect(usage.has('notificationAccess')).toBe(false);
});
