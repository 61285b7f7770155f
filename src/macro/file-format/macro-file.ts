import type { Macro, Trigger } from '../macro';
import type { Value } from '../values/value';

export const SCHEMA_VERSION = 1;
export const MACRO_FILE_MIME_TYPE = 'application/json';

export interface MacroWithTriggers extends Macro {
  triggers: Trigger[];
}

export interface FileGlobal {
  name: string;
  value: Value;
  /** The column order of a table. */
  columnNames?: string[];
}

/** The content of an `.automator.json` file. docs/file-format.md describes it. */
export interface MacroFile {
  macros: MacroWithTriggers[];
  globals: FileGlobal[];
}
