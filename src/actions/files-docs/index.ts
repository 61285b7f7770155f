import type { ActionDefinition } from '../../engine/action-definition';
import { defineGroup } from '../define-action';
import { archiveActions } from './archive-actions';
import { directoryActions } from './directory-actions';
import { fileActions } from './file-actions';
import { fileContentActions } from './file-content-actions';
import { spreadsheetActions } from './spreadsheet-actions';

export const filesDocsActions: ActionDefinition[] = [
  ...defineGroup('filesDocs', 'files', [...fileContentActions, ...fileActions]),
  ...defineGroup('filesDocs', 'directories', [...directoryActions, ...archiveActions]),
  ...defineGroup('filesDocs', 'spreadsheets', spreadsheetActions),
];
