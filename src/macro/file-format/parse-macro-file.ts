import { getErrorMessage, UserError } from '../../i18n/user-error';
import { LIMITS } from '../limits';
import { createEmptyMacro, type StepGraph } from '../macro';
import { buildStepGraph, buildStepTree } from '../step-tree';
import { isValueObject } from '../values/value';
import { fileSchema, type StoredMacro } from './file-schema';
import { createFileTooLargeError, isWithinFileLimit } from './file-size';
import { SCHEMA_VERSION, type MacroFile, type MacroWithTriggers } from './macro-file';
import { parseJsonDocument } from './parse-json-document';

function validateSchemaVersion(document: unknown): void {
  if (!isValueObject(document) || !('schemaVersion' in document || 'macros' in document)) {
    throw new UserError('import.error.notMacroFile');
  }
  const { schemaVersion } = document;
  if (schemaVersion === undefined) {
    throw new UserError('import.error.missingVersion');
  }
  if (typeof schemaVersion !== 'number' || !Number.isInteger(schemaVersion) || schemaVersion < 1) {
    throw new UserError('import.error.invalidVersion');
  }
  if (schemaVersion > SCHEMA_VERSION) {
    throw new UserError('import.error.newerVersion', { version: schemaVersion });
  }
}

/** `macros[0].graph.steps[2].id` */
function formatPath(path: PropertyKey[]): string {
  return path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
}

function readGraph({ name, graph }: StoredMacro, macroId: string): StepGraph {
  const steps = graph.steps.map((step, order) => ({ ...step, macroId, order }));
  const { entryStepId = steps[0]?.id ?? null } = graph;
  try {
    return buildStepGraph(buildStepTree({ entryStepId, steps }));
  } catch (error) {
    throw new UserError('import.error.invalidMacro', { name, message: getErrorMessage(error) });
  }
}

function readMacro(stored: StoredMacro, index: number, epochMs: number): MacroWithTriggers {
  const name = stored.name.trim();
  if (name === '' || [...name].length > LIMITS.macroNameLength) {
    throw new UserError('import.error.nameLength', {
      position: index + 1,
      limit: LIMITS.macroNameLength,
    });
  }
  const macroId = stored.id ?? `macros[${index}]`;
  return {
    ...createEmptyMacro(macroId, name, epochMs),
    enabled: false,
    icon: stored.icon,
    color: stored.color,
    graph: readGraph(stored, macroId),
    triggers: stored.triggers.map((trigger, triggerIndex) => ({
      ...trigger,
      id: `triggers[${triggerIndex}]`,
      macroId,
      enabled: false,
      lastFiredAt: null,
    })),
  };
}

function validateUniqueValues(values: string[]): void {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) {
      throw new UserError('import.error.duplicateEntry', { value });
    }
    seenValues.add(value);
  }
}

/**
 * Returns the file's macros and triggers, disabled, created at epochMs and still with the file's
 * ids. Throws a UserError that names the first defect.
 */
export function parseMacroFile(text: string, epochMs: number): MacroFile {
  if (!isWithinFileLimit(text)) {
    throw createFileTooLargeError();
  }
  const document = parseJsonDocument(text);
  validateSchemaVersion(document);
  const { data, error } = fileSchema.safeParse(document);
  if (error) {
    throw new UserError('import.error.invalidField', { path: formatPath(error.issues[0]!.path) });
  }
  if (data.macros.length + data.globals.length === 0) {
    throw new UserError('import.error.noMacros');
  }
  const macros = data.macros.map((macro, index) => readMacro(macro, index, epochMs));
  validateUniqueValues(macros.map(({ id }) => id));
  validateUniqueValues(data.globals.map(({ name }) => name));
  return { macros, globals: data.globals };
}
