import { isEqual } from 'es-toolkit';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import { buildFileName, MACRO_FILE_EXTENSION } from '../macro/file-format/file-name';
import { MACRO_FILE_MIME_TYPE, type MacroWithTriggers } from '../macro/file-format/macro-file';
import { serializeMacroFile } from '../macro/file-format/serialize-macro-file';
import { formatDateTime } from '../macro/values/date-time';
import type { Value, ValueObject } from '../macro/values/value';
import type { TextFile } from '../platform/library';
import type { CoreServices } from '../runtime/core-services';
import { createGlobalRecord } from '../storage/global-variable-repository';
import { attachTriggers } from './macro-list';
import { listMacroWithDependencies } from './macro-references';
import { removeSecretsFromMacro, removeSecretsFromValue } from './secret-removal';

export interface MacroExport extends TextFile {
  macroCount: number;
  /** The macros and global variables from which a credential was removed. */
  redactedNames: string[];
}

async function listMacrosWithTriggers(core: CoreServices): Promise<MacroWithTriggers[]> {
  const [macros, triggers] = await Promise.all([
    core.macroRepository.listMacros(),
    core.triggerRepository.listTriggers(),
  ]);
  return attachTriggers(macros, triggers);
}

function buildExport(
  { registry, platform }: CoreServices,
  title: string,
  macros: MacroWithTriggers[],
  globalValues: [string, Value][],
): MacroExport {
  const exportedAt = new Date(platform.clock.getEpochMs()).toISOString();
  const safeMacros = macros.map((macro) => removeSecretsFromMacro(registry, macro));
  const globals = globalValues.map(([name, value]) => ({
    name,
    ...createGlobalRecord(value, exportedAt),
    value: (removeSecretsFromValue({ name, value }) as ValueObject).value!,
  }));
  const redactedEntries = [
    ...macros.filter((macro, index) => !isEqual(macro, safeMacros[index])),
    ...globals.filter(({ value }, index) => !isEqual(value, globalValues[index]![1])),
  ];
  return {
    fileName: buildFileName(title, MACRO_FILE_EXTENSION),
    mimeType: MACRO_FILE_MIME_TYPE,
    text: serializeMacroFile({ macros: safeMacros, globals }),
    macroCount: macros.length,
    redactedNames: redactedEntries.map(({ name }) => name),
  };
}

/** Exports a macro together with the macros that it refers to. */
export async function exportMacro(core: CoreServices, macroId: string): Promise<MacroExport> {
  const macros = await listMacrosWithTriggers(core);
  const macro = macros.find(({ id }) => id === macroId);
  if (!macro) {
    throw new UserError('macros.error.deleted');
  }
  return buildExport(core, macro.name, listMacroWithDependencies(core.registry, macro, macros), []);
}

export async function exportBackup(core: CoreServices, hasGlobals = true): Promise<MacroExport> {
  const { clock } = core.platform;
  const macros = await listMacrosWithTriggers(core);
  const { store } = core.globals;
  const globalNames = hasGlobals ? store.listNames() : [];
  const globalValues = globalNames.map((name): [string, Value] => [name, store.findValue(name)!]);
  if (macros.length + globalValues.length === 0) {
    throw new UserError('export.error.nothingToBackUp');
  }
  const date = formatDateTime(clock.getEpochMs(), clock.getTimeZone()).split('T')[0]!;
  return buildExport(core, translate('export.backupTitle', { date }), macros, globalValues);
}
