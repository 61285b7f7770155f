import type { StepParams } from '../../../src/macro/macro';
import { WORKBENCH_VIEWPORT } from '../../browser/harness/app-page';
import { openStepForm } from '../../browser/harness/step-form';
import type { Scene } from '../scene';

function defineFormScene(name: string, actionType: string, params: StepParams): Scene {
  return {
    name: `device-${name}`,
    prepare: (page) => openStepForm(page, [{ actionType, params }]),
  };
}

export const scenes: Scene[] = [
  {
    name: 'device-notification',
    async prepare(page) {
      const macro = await page.evaluate(async () => {
        const { id, name } = await window.tapwren.saveMacro('Upload photos', []);
        return { id, name };
      });
      const params = {
        title: 'Backup finished',
        text: '42 photos copied',
        buttons: [{ label: 'Upload', macro }],
      };
      await openStepForm(page, [{ actionType: 'showNotification', params }]);
    },
  },
  defineFormScene('geofence', 'isInsideGeofence', {
    center: { latitude: 52.52, longitude: 13.405 },
  }),
  defineFormScene('reply', 'replyToNotification', { replyText: 'Driving', titleText: 'Anna' }),
  defineFormScene('wifi', 'setWifiEnabled', { state: 'off' }),
  {
    name: 'device-panels',
    viewport: WORKBENCH_VIEWPORT,
    async prepare(page) {
      await page.locator('summary', { hasText: /^Device$/ }).click();
      await page.locator('summary', { hasText: 'Notifications (' }).click();
      await page.getByRole('button', { name: 'Post notification' }).click();
    },
  },
];
