import { waitForStableFile } from '../../files/file-watch';
import { defineAction, defineGroup } from '../define-action';
import { definePathOutput, NAME_PATTERN_PARAM } from '../files-docs/file-params';
import { defineBooleanParam, defineDurationParam, defineTimeoutParam } from '../params';
import { definePathParam } from '../params/path-params';

export const fileWaitActions = defineGroup('wait', 'events', [
  defineAction({
    type: 'waitForFile',
    icon: 'file-clock',
    params: {
      path: definePathParam({
        target: 'any',
        access: 'write',
        labelKey: 'files.param.fileOrDirectory',
      }),
      namePattern: NAME_PATTERN_PARAM,
      isNewOnly: defineBooleanParam(),
      timeoutSeconds: defineTimeoutParam({ defaultValue: 60, maxSeconds: 86_400 }),
      stableSeconds: defineDurationParam({ defaultValue: 2, maxSeconds: 600, isAdvanced: true }),
    },
    // Not the reader, so that a dry run does not wait for a file that a simulated step would write.
    effects: ['fileWriter'],
    output: definePathOutput('Downloads/report.pdf'),
    suggestedNextTypes: ['moveFile', 'readPdfText'],
    example: { path: 'Downloads/report.pdf' },
    executeStep: (params, { fileWriter, clock }) => waitForStableFile(fileWriter, clock, params),
  }),
]);
