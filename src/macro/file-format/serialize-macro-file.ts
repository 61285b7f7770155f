import { UserError } from '../../i18n/user-error';
import { FILE_LIMIT_MEGABYTES, isWithinFileLimit } from './file-size';
import { SCHEMA_VERSION, type MacroFile } from './macro-file';

/** Throws a UserError instead of returning a file that an import would refuse for its size. */
export function serializeMacroFile({ macros, globals }: MacroFile): string {
  const document = {
    schemaVersion: SCHEMA_VERSION,
    macros,
    globals: globals.length > 0 ? globals : undefined,
  };
  for (const indentWidth of [2, 0]) {
    const text = `${JSON.stringify(document, null, indentWidth)}\n`;
    if (isWithinFileLimit(text)) {
      return text;
    }
  }
  throw new UserError('export.error.tooLarge', { limit: FILE_LIMIT_MEGABYTES });
}
