import { WORKBENCH_VIEWPORT } from '../../browser/harness/app-page';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'preview-workbench',
    viewport: WORKBENCH_VIEWPORT,
    prepare: (page) => page.locator('summary', { hasText: 'Permissions' }).click(),
  },
];
