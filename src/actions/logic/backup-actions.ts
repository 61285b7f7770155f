import { strToU8 } from 'fflate';
import { translate } from '../../i18n/i18n';
import { defineAction, defineGroup } from '../define-action';
import { defineBooleanParam } from '../params/choice-params';
import { defineConflictParam, definePathParam } from '../params/path-params';

const exportMacroBackup = defineAction({
  type: 'exportMacroBackup',
  icon: 'archive',
  params: {
    path: definePathParam({
      access: 'write',
      extensions: ['json'],
      defaultValue: 'Backups/Tapwren.automator.json',
    }),
    hasGlobals: defineBooleanParam({ defaultValue: true }),
    ifExists: defineConflictParam({ defaultValue: 'keepBoth' }),
  },
  effects: ['macroBackup', 'fileWriter'],
  output: { type: 'text', defaultName: 'backupPath', mock: 'Backups/Tapwren.automator.json' },
  example: { path: 'Backups/Tapwren.automator.json' },
  async executeStep({ path, hasGlobals, ifExists }, { macroBackup, fileWriter, log }) {
    const { text, macroCount, redactedNames } = await macroBackup.exportBackup(hasGlobals);
    const writtenPath = await fileWriter.writeBytes(path, strToU8(text), ifExists);
    log.addMessage(translate('export.saved', { count: macroCount }));
    if (redactedNames[0] !== undefined) {
      log.addMessage(
        translate('export.redacted', { name: redactedNames[0], count: redactedNames.length }),
      );
    }
    return writtenPath;
  },
});

export const backupActions = defineGroup('logic', 'macros', [exportMacroBackup]);
