import type { ActionDefinition } from '../../engine/action-definition';
import { defineGroup } from '../define-action';
import { archiveActions } from './archive-actions';
import { directoryActions } from './directory-actions';
import { docxActions } from './docx-actions';
import { fileActions } from './file-actions';
import { fileContentActions } from './file-content-actions';
import { pdfContentActions } from './pdf-content-actions';
import { pdfCreationActions, pdfPageActions } from './pdf-page-actions';
import { pdfReadingActions } from './pdf-reading-actions';
import { spreadsheetActions } from './spreadsheet-actions';

export const filesDocsActions: ActionDefinition[] = [
  ...defineGroup('filesDocs', 'files', [...fileContentActions, ...fileActions]),
  ...defineGroup('filesDocs', 'directories', [...directoryActions, ...archiveActions]),
  ...defineGroup('filesDocs', 'spreadsheets', spreadsheetActions),
  ...defineGroup('filesDocs', 'docx', docxActions),
  ...defineGroup('filesDocs', 'pdf', [
    ...pdfCreationActions,
    ...pdfReadingActions,
    ...pdfPageActions,
    ...pdfContentActions,
  ]),
];
