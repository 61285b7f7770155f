import type { Element } from '@xmldom/xmldom';
import { UserError } from '../i18n/user-error';
import { convertToText } from '../macro/values/conversion';
import { getField, isValueObject, type Value, type ValueObject } from '../macro/values/value';
import { findAncestor, getParagraphText, replaceInParagraph } from './docx-text';
import { listDescendants, removeElement } from './office-package';

const PLACEHOLDER_PATTERN = /\{\{([^{}]+)\}\}/g;

export type MissingValueMode = 'fail' | 'empty' | 'keep';

/** Resolves `customer.name`. A key may itself contain dots. */
function findValue(values: Value | undefined, name: string): Value | undefined {
  if (!isValueObject(values)) {
    return undefined;
  }
  const [key = '', ...otherKeys] = name.split('.');
  const value = getField(values, name);
  return value === undefined ? findValue(getField(values, key), otherKeys.join('.')) : value;
}

function listPlaceholders(paragraph: Element): { name: string; start: number; end: number }[] {
  return [...getParagraphText(paragraph).matchAll(PLACEHOLDER_PATTERN)].map((match) => ({
    name: match[1]!.trim(),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function findListName(paragraph: Element, values: ValueObject): string | undefined {
  return listPlaceholders(paragraph)
    .map(({ name }) => name.split('.')[0]!)
    .find((name) => Array.isArray(getField(values, name)));
}

function listParagraphs(element: Element): Element[] {
  return element.localName === 'p' ? [element] : listDescendants(element, 'p');
}

/** Word rejects a table without rows. */
function removeTemplateBlock(block: Element): void {
  const table = findAncestor(block, 'tbl');
  removeElement(block);
  if (table && listDescendants(table, 'tr').length === 0) {
    removeElement(table);
  }
}

/**
 * Replaces each `{{name}}` once. A table row, or else a paragraph, with a placeholder that names a
 * list is repeated for each item.
 */
export function fillTemplate(
  root: Element,
  values: ValueObject,
  ifMissing: MissingValueMode,
): void {
  const itemValues = new Map<Element, ValueObject>();
  const repeatedParagraphs = new Set<Element>();
  for (const paragraph of listDescendants(root, 'p')) {
    const listName = findListName(paragraph, values);
    if (listName === undefined || repeatedParagraphs.has(paragraph)) {
      continue;
    }
    const block = findAncestor(paragraph, 'tr') ?? paragraph;
    for (const item of getField(values, listName) as Value[]) {
      const copy = block.parentNode!.insertBefore(block.cloneNode(true), block) as Element;
      listParagraphs(copy).forEach((child) =>
        itemValues.set(child, { ...values, [listName]: item }),
      );
    }
    listParagraphs(block).forEach((child) => repeatedParagraphs.add(child));
    removeTemplateBlock(block);
  }
  for (const paragraph of listDescendants(root, 'p')) {
    const replacements = listPlaceholders(paragraph).flatMap(({ name, start, end }) => {
      const value = findValue(itemValues.get(paragraph) ?? values, name);
      if (value === undefined && ifMissing === 'fail') {
        throw new UserError('documents.error.missingValue', { name });
      }
      const isKept = value === undefined && ifMissing === 'keep';
      return isKept ? [] : [{ start, end, text: convertToText(value ?? '') }];
    });
    replaceInParagraph(paragraph, replacements);
  }
}
