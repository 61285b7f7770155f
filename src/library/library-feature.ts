import { UserError } from '../i18n/user-error';
import { createFileTooLargeError } from '../macro/file-format/file-size';
import { LIMITS } from '../macro/limits';
import type { Macro } from '../macro/macro';
import type { RunHandle, RunRequest } from '../engine/run-request';
import { getErrorCode } from '../platform/platform-error';
import type { CoreServices } from '../runtime/core-services';
import { provideService, type Feature } from '../runtime/feature';
import { exportBackup, exportMacro, type MacroExport } from './macro-export';
import { applyImport, duplicateMacro, planImport, type ImportPlan } from './macro-import';
import { listCallers } from './macro-references';

export interface LibraryEffects {
  macroBackup: { exportBackup(hasGlobals: boolean): Promise<MacroExport> };
}

export interface LibraryFeature extends Feature<LibraryEffects> {
  /** Starts the saved version of a macro, whether it is enabled or not. */
  startMacro(macroId: string, request?: Omit<RunRequest, 'macro'>): Promise<RunHandle>;
  duplicateMacro(macroId: string): Promise<Macro>;
  /** Lists the other macros that refer to this one. */
  listCallerNames(macroId: string): Promise<string[]>;
  exportMacro(macroId: string): Promise<MacroExport>;
  exportBackup(): Promise<MacroExport>;
  /** Reads a picked or opened document, up to the size limit of an import. */
  readImportDocument(uri: string): Promise<string>;
  planImport(text: string): Promise<ImportPlan>;
  applyImport(plan: ImportPlan): Promise<void>;
}

export function createLibraryFeature(core: CoreServices): LibraryFeature {
  return {
    effects: {
      macroBackup: provideService({ exportBackup: (hasGlobals) => exportBackup(core, hasGlobals) }),
    },
    async startMacro(macroId, request) {
      const macro = await core.macroRepository.findMacro(macroId);
      if (!macro) {
        throw new UserError('macros.error.deleted');
      }
      return core.runs.startRun({ ...request, macro });
    },
    duplicateMacro: (macroId) => duplicateMacro(core, macroId),
    async listCallerNames(macroId) {
      const macros = await core.macroRepository.listMacros();
      return listCallers(core.registry, macroId, macros).map(({ name }) => name);
    },
    exportMacro: (macroId) => exportMacro(core, macroId),
    exportBackup: () => exportBackup(core),
    async readImportDocument(uri) {
      try {
        return await core.platform.documents.readDocumentText(uri, LIMITS.importFileBytes);
      } catch (error) {
        throw getErrorCode(error) === 'DOCUMENT_TOO_LARGE'
          ? createFileTooLargeError()
          : new UserError('import.error.unreadable');
      }
    },
    planImport: (text) => planImport(core, text),
    applyImport: (plan) => applyImport(core, plan),
  };
}
