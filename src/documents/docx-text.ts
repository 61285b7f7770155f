import type { Element, Node } from '@xmldom/xmldom';
import type { Replacement } from '../files/text-replacement';
import {
  createElement,
  listChildren,
  listDescendants,
  removeElement,
  removeInvalidXmlCharacters,
} from './office-package';

const CONTROL_TEXTS: Record<string, string> = { tab: '\t', br: '\n', cr: '\n', noBreakHyphen: '-' };
/** Tab stops, tracked deletions, and text boxes, whose paragraphs are listed on their own. */
const SKIPPED_NAMES = ['pPr', 'del', 'moveFrom', 'txbxContent', 'drawing', 'pict'];

/** Word splits a paragraph's text over many elements, at each change of format or editing session. */
function listTextElements(parent: Element): Element[] {
  return listChildren(parent).flatMap((child) => {
    const name = child.localName!;
    if (name === 't' || name in CONTROL_TEXTS) {
      return [child];
    }
    return SKIPPED_NAMES.includes(name) ? [] : listTextElements(child);
  });
}

function getElementText(element: Element): string {
  return CONTROL_TEXTS[element.localName!] ?? element.textContent ?? '';
}

export function getParagraphText(paragraph: Element): string {
  return listTextElements(paragraph).map(getElementText).join('');
}

export function findAncestor(element: Element, localName: string): Element | undefined {
  let node: Node | null = element.parentNode;
  while (node && node.localName !== localName) {
    node = node.parentNode;
  }
  return (node as Element | null) ?? undefined;
}

/** Word saves a text box twice. The copy for old readers is edited too, but is not read. */
export function isFallbackCopy(element: Element): boolean {
  return findAncestor(element, 'Fallback') !== undefined;
}

export function readParagraphs(ancestor: Element): string[] {
  return listDescendants(ancestor, 'p')
    .filter((paragraph) => !isFallbackCopy(paragraph))
    .map(getParagraphText);
}

/** Returns the children of a run that hold text, with its tabs and line breaks. */
export function createTextElements(model: Element, text: string): Element[] {
  return removeInvalidXmlCharacters(text)
    .replace(/\r\n?/g, '\n')
    .split(/([\t\n])/)
    .filter((piece) => piece !== '')
    .map((piece) => {
      if (piece === '\t' || piece === '\n') {
        return createElement(model, piece === '\t' ? 'tab' : 'br');
      }
      const element = createElement(model, 't', { 'xml:space': 'preserve' });
      element.textContent = piece;
      return element;
    });
}

/** New text takes the format of the first character that it replaces. */
export function replaceInParagraph(paragraph: Element, replacements: Replacement[]): void {
  let start = 0;
  for (const element of listTextElements(paragraph)) {
    const text = getElementText(element);
    const end = start + text.length;
    const overlaps = replacements.filter((match) => match.start < end && match.end > start);
    let newText = '';
    let offset = 0;
    for (const match of overlaps) {
      newText += match.start >= start ? text.slice(offset, match.start - start) + match.text : '';
      offset = match.end - start;
    }
    if (overlaps.length > 0) {
      for (const newElement of createTextElements(element, newText + text.slice(offset))) {
        element.parentNode!.insertBefore(newElement, element);
      }
      removeElement(element);
    }
    start = end;
  }
}
