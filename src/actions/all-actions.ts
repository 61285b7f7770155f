import type { ActionDefinition } from '../engine/action-definition';
import { aiActions } from './ai';
import { administrationActions } from './device/administration-actions';
import { deviceActions } from './device';
import { filesDocsActions } from './files-docs';
import { httpActions } from './http';
import { serverActions } from './http/server-actions';
import { backupActions } from './logic/backup-actions';
import { logicActions } from './logic';
import { triggerActions } from './logic/trigger-actions';
import { mediaActions } from './media';
import { ocrImageActions } from './ocr-image';
import { overlayActions } from './overlay';
import { scriptActions } from './script';
import { shellActions } from './script/shell-actions';
import { uiActions } from './ui';
import { variablesActions } from './variables';
import { eventWaitActions } from './wait/event-wait-actions';
import { fileWaitActions } from './wait/file-wait-actions';
import { httpWaitActions } from './wait/http-wait-actions';
import { imageWaitActions } from './wait/image-wait-actions';
import { screenWaitActions } from './wait/screen-wait-actions';
import { timeWaitActions } from './wait/time-wait-actions';

/** Every built-in action, in the order of the picker. */
export const ALL_ACTIONS: ActionDefinition[] = [
  ...uiActions,
  ...timeWaitActions,
  ...screenWaitActions,
  ...imageWaitActions,
  ...eventWaitActions,
  ...fileWaitActions,
  ...httpWaitActions,
  ...ocrImageActions,
  ...logicActions,
  ...backupActions,
  ...triggerActions,
  ...variablesActions,
  ...scriptActions,
  ...shellActions,
  ...httpActions,
  ...serverActions,
  ...filesDocsActions,
  ...mediaActions,
  ...overlayActions,
  ...deviceActions,
  ...administrationActions,
  ...aiActions,
];
