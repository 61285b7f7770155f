import { maxBy, sumBy } from 'es-toolkit';
import { getCenter } from '../automation/geometry';
import type { TextMatchMode } from '../automation/selector';
import { createTextMatcher, NO_MATCH, normalizeText } from '../automation/text-matching';
import type { Bounds } from '../platform/automation';
import type { OcrWord } from '../platform/vision';

/** A gap of more text heights than this separates two labels or two columns. */
const MAX_WORD_GAP = 1.2;
/** OCR cannot tell these Cyrillic letters, in one case or both, from the Latin ones below them. */
const CYRILLIC_HOMOGLYPHS = 'авеёкмнорстухі';
const LATIN_HOMOGLYPHS = 'abeekmhopctyxi';
const CYRILLIC_LETTER = /[\u0400-\u04FF]/;

/** Words that follow each other on one baseline. */
export interface OcrLine extends OcrWord {
  words: OcrWord[];
}

function getHeight({ bounds }: OcrWord): number {
  return bounds.bottom - bounds.top;
}

function joinWords(words: OcrWord[]): OcrLine {
  const listEdges = (edge: keyof Bounds): number[] => words.map(({ bounds }) => bounds[edge]);
  const bounds = {
    left: Math.min(...listEdges('left')),
    top: Math.min(...listEdges('top')),
    right: Math.max(...listEdges('right')),
    bottom: Math.max(...listEdges('bottom')),
  };
  return { text: words.map(({ text }) => text).join(' '), bounds, words };
}

function splitRow(row: OcrWord[]): OcrLine[] {
  const maxGap = MAX_WORD_GAP * Math.max(...row.map(getHeight));
  const lines: OcrWord[][] = [];
  for (const word of row.sort((first, second) => first.bounds.left - second.bounds.left)) {
    const line = lines.at(-1);
    if (line && word.bounds.left - line.at(-1)!.bounds.right <= maxGap) {
      line.push(word);
    } else {
      lines.push([word]);
    }
  }
  return lines.map(joinWords);
}

/** Returns the rows from the top, each with its lines from the left. */
export function arrangeRows(words: OcrWord[]): OcrLine[][] {
  const getMiddle = ({ bounds }: OcrWord): number => getCenter(bounds).y;
  const rows: OcrWord[][] = [];
  for (const word of [...words].sort((first, second) => getMiddle(first) - getMiddle(second))) {
    const row = rows.at(-1) ?? [];
    const tallest = maxBy(row, getHeight);
    if (
      tallest &&
      getMiddle(word) - getMiddle(tallest) <= Math.max(getHeight(word), getHeight(tallest)) / 2
    ) {
      row.push(word);
    } else {
      rows.push([word]);
    }
  }
  return rows.map(splitRow);
}

export function formatRows(rows: OcrLine[][]): string {
  return rows.map((row) => joinWords(row).text).join('\n');
}

/** Lines that overlap horizontally share a column. A heading, alone in its row, defines none. */
export function arrangeCells(rows: OcrLine[][]): string[][] {
  const splitRows = rows.filter((row) => row.length > 1);
  const spans = (splitRows.length > 0 ? splitRows : rows).flat().map(({ bounds }) => bounds);
  const columnRights: number[] = [];
  for (const { left, right } of spans.sort((first, second) => first.left - second.left)) {
    const isOverlapping = left < (columnRights.at(-1) ?? -Infinity);
    columnRights.push(isOverlapping ? Math.max(columnRights.pop()!, right) : right);
  }
  const getColumnIndex = ({ bounds }: OcrLine): number =>
    columnRights.slice(0, -1).filter((right) => right <= bounds.left).length;
  return rows.map((row) =>
    columnRights.map((_, index) =>
      row
        .filter((line) => getColumnIndex(line) === index)
        .map(({ text }) => text)
        .join(' '),
    ),
  );
}

function foldHomoglyphs(text: string): string {
  return Array.from(
    // Tesseract reads ґ as г.
    normalizeText(text).replace(/ґ/g, 'г'),
    (letter) => LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter,
  ).join('');
}

export function hasCyrillic(text: string): boolean {
  return CYRILLIC_LETTER.test(text);
}

/** Ignores the stray Cyrillic letters that icons and Latin homoglyphs are read as. */
export function isCyrillicText(words: OcrWord[]): boolean {
  const cyrillicWords = words.filter(({ text }) => hasCyrillic(foldHomoglyphs(text)));
  const countCharacters = (items: OcrWord[]): number => sumBy(items, ({ text }) => text.length);
  return (
    cyrillicWords.some(({ text }) => /[\u0400-\u04FF]{4}/.test(text)) ||
    countCharacters(cyrillicWords) > countCharacters(words) / 4
  );
}

/** Returns the matching words of each line: whole-line matches first, then in reading order. */
export function findTextMatches(lines: OcrLine[], query: string, mode: TextMatchMode): OcrLine[] {
  const foldText = mode === 'regex' ? (text: string): string => text : foldHomoglyphs;
  const matchText = createTextMatcher(foldText(query), mode);
  const gradeWords = (words: OcrWord[]): number => matchText(foldText(joinWords(words).text));

  function trimWords(words: OcrWord[]): OcrWord[] {
    const shorter = [words.slice(0, -1), words.slice(1)].find(
      (rest) => rest.length > 0 && gradeWords(rest) !== NO_MATCH,
    );
    return shorter ? trimWords(shorter) : words;
  }

  return lines
    .map(({ words }, index) => ({ words, index, grade: gradeWords(words) }))
    .filter(({ grade }) => grade !== NO_MATCH)
    .sort((first, second) => second.grade - first.grade || first.index - second.index)
    .map(({ words }) => joinWords(trimWords(words)));
}
