import type { TextSelection } from '../../../components/values/useTextInsertion';
import { compileExpression } from '../../../engine/expressions/expression';
import { hasTemplate, parseTemplate } from '../../../engine/expressions/template';
import type { Value } from '../../../macro/values/value';
import type { AvailableVariable } from '../form-variables';

export function formatTemplate(expression: string): string {
  return `{{${expression}}}`;
}

/** True for text that holds a variable or a formula, as opposed to a fixed value of any type. */
export function isTemplateText(value: Value | undefined): value is string {
  return typeof value === 'string' && hasTemplate(value);
}

/** Returns the expression of a value that is exactly one template. */
export function findSingleExpression(value: Value | undefined): string | undefined {
  const [segment, nextSegment] = typeof value === 'string' ? parseTemplate(value) : [];
  return segment?.type === 'expression' && !nextSegment ? segment.source : undefined;
}

function formatMemberAccess(key: string): string {
  if (/^[A-Za-z_]\w*$/.test(key)) {
    return `.${key}`;
  }
  const escapedKey = key.replaceAll('\\', '\\\\');
  return key.includes('"') ? `['${escapedKey}']` : `["${escapedKey}"]`;
}

/** The expression of one field. For a table it reads that column of the first row. */
export function formatFieldExpression(
  { name, type }: AvailableVariable,
  fieldName: string,
): string {
  return type === 'table'
    ? `${name}[1]${formatMemberAccess(fieldName)}`
    : name + fieldName.split('.').map(formatMemberAccess).join('');
}

function listTemplateRanges(text: string): TextSelection[] {
  let offset = 0;
  return parseTemplate(text).flatMap((segment) => {
    if (segment.type === 'literal') {
      offset += segment.text.length;
      return [];
    }
    const start = offset;
    const sourceEnd = text.indexOf(segment.source, start + 2) + segment.source.length;
    offset = text.indexOf('}}', sourceEnd) + 2;
    return [{ start, end: offset }];
  });
}

/** Moves both ends of selection out of any template, so that an insertion cannot split one. */
export function moveSelectionOutOfTemplates(text: string, selection: TextSelection): TextSelection {
  const ranges = listTemplateRanges(text);
  const moveIndex = (index: number): number =>
    ranges.find(({ start, end }) => start < index && index < end)?.end ?? index;
  return { start: moveIndex(selection.start), end: moveIndex(selection.end) };
}

/** Returns the template of oldText from which newText lacks one closing brace. */
export function findBackspacedTemplate(
  oldText: string,
  newText: string,
): TextSelection | undefined {
  if (newText.length !== oldText.length - 1) {
    return undefined;
  }
  return listTemplateRanges(oldText).find(
    ({ end }) => newText === oldText.slice(0, end - 1) + oldText.slice(end),
  );
}

/** False for invalid syntax and for a name that isDefined rejects. Secrets are checked by the run. */
export function isExpressionResolvable(
  expression: string,
  isDefined: (name: string) => boolean,
): boolean {
  try {
    return compileExpression(expression).references.every(
      (name) => name.startsWith('secret.') || isDefined(name),
    );
  } catch {
    return false;
  }
}
