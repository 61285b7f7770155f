import { compileSegments, type ResolvedSegment } from '../../engine/expressions/template';
import type { ParamDefinition } from '../../engine/param-definition';
import { CONFLICT_MODES, type ConflictMode } from '../../files/file-writer';
import { normalizePath } from '../../files/user-path';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { convertToText, createValueError } from '../../macro/values/conversion';
import { isValueObject, type Value } from '../../macro/values/value';
import { defineChoiceParam, type ChoiceSettings } from './choice-params';
import { defineParam, describeTemplate, type KindOptions } from './define-param';

export interface PathSettings {
  /** `file` by default. */
  target?: 'file' | 'directory' | 'any';
  /** `read` by default. With `write` the control also accepts a name that does not exist yet. */
  access?: 'read' | 'write';
  /** Lowercase and without dots. The control lists only such files. */
  extensions?: string[];
}

/** Accepts text, or a row with a `path` such as those of "List folder". */
export function convertToPathText(value: Value): string {
  const path = isValueObject(value) ? value.path : value;
  if (path === undefined || (typeof path === 'object' && path !== null)) {
    throw createValueError('files.error.notPath', value);
  }
  return convertToText(path);
}

function buildPath(segments: ResolvedSegment[]): string {
  const texts = segments.map((segment) =>
    segment.type === 'literal' ? segment.text : convertToPathText(segment.value),
  );
  const path = texts.join('').trim();
  // `Reports/{{name}}` must not become the whole Reports directory when name is empty, and an empty
  // leading template must not let the next segment select a root.
  const hasEmptyName = segments.some(
    (segment, index) =>
      segment.type === 'value' &&
      (index === 0
        ? texts[0]!.trim() === '' && /^(\/|$)/.test(path)
        : texts.slice(0, index).join('').endsWith('/') &&
          /^[\s./]*$/.test(texts.slice(index).join(''))),
  );
  if (hasEmptyName) {
    throw new UserError('files.error.emptyName');
  }
  return normalizePath(path);
}

function buildPaths(segments: ResolvedSegment[]): string[] {
  const [segment] = segments;
  if (segments.length === 1 && segment?.type === 'value' && Array.isArray(segment.value)) {
    return segment.value.map((value) => buildPath([{ type: 'value', value }]));
  }
  return segment ? [buildPath(segments)] : [];
}

/**
 * Resolves to a normalized user path for the `fileReader` and `fileWriter` effects. A leading
 * template may supply the directory, and later ones cannot leave it. `.` is the app's files directory.
 */
export function definePathParam(
  options: KindOptions<PathSettings> = {},
): ParamDefinition<string, PathSettings> {
  const labelKey = options.target === 'directory' ? 'files.param.directory' : 'files.param.file';
  return defineParam(
    'path',
    { labelKey, ...options },
    {
      compileValue(stored) {
        const resolveSegments = compileSegments(convertToText(stored));
        return (scope) => buildPath(resolveSegments(scope));
      },
      formatValue: (stored) =>
        stored === '.' ? translate('files.appFiles') : convertToText(stored),
    },
  );
}

/** Stored as a list of paths. A variable in place of a path, or of the list, may hold several. */
export function definePathListParam(
  options: KindOptions<PathSettings> = {},
): ParamDefinition<string[], PathSettings> {
  return defineParam(
    'pathList',
    { labelKey: 'files.param.files' as const, ...options },
    {
      compileValue(stored) {
        const resolvers = [stored].flat().map((item) => compileSegments(convertToText(item)));
        return (scope) => {
          const paths = resolvers.flatMap((resolveSegments) => buildPaths(resolveSegments(scope)));
          if (paths.length === 0) {
            throw new UserError('files.error.noFiles');
          }
          return paths;
        };
      },
      describeValue: (stored) =>
        Array.isArray(stored) && stored.length !== 1
          ? [{ type: 'value', text: translate('files.fileCount', { count: stored.length }) }]
          : describeTemplate([stored].flat()[0] ?? ''),
    },
  );
}

/** "If the file exists": stop (the default), replace it, or keep both. */
export function defineConflictParam(
  options: KindOptions = {},
): ParamDefinition<ConflictMode, ChoiceSettings> {
  return defineChoiceParam({
    options: CONFLICT_MODES,
    optionKeyPrefix: 'files.ifExists',
    labelKey: 'files.param.ifExists',
    ...options,
  });
}
