import {
  arrangeCells,
  arrangeRows,
  findTextMatches,
  formatRows,
  isCyrillicText,
} from './text-layout';

/** A character is 10 px wide and a row is 20 px high. */
function createWords(...rows) {
  return rows.flatMap((row, rowIndex) =>
    Array.from(row.matchAll(/\S+/g), ({ 0: text, index }) => ({
      text,
      bounds: {
        left: index * 10,
        top: rowIndex * 40,
        right: (index + text.length) * 10,
        bottom: rowIndex * 40 + 20,
      },
    })),
  );
}

const findMatches = (rows, query, mode = 'best') =>
  findTextMatches(arrangeRows(createWords(...rows)).flat(), query, mode);

test('words in any order are read from the top left', () => {
  expect(formatRows(arrangeRows(createWords('a b', 'c d').reverse()))).toBe('a b\nc d');
});

test('a missing cell stays empty and shifts no other', () => {
  const words = createWords('Name     Qty     Price', 'Tea               3.50');
  expect(arrangeCells(arrangeRows(words))[1]).toEqual(['Tea', '', '3.50']);
});

test('a whole label wins over a part of an earlier one', () => {
  expect(findMatches(['Save as', 'Cancel     Save'], 'save')[0].bounds).toMatchObject({
    left: 110,
    top: 40,
  });
});

test('a match is narrowed to the words of the query', () => {
  expect(findMatches(['Please sign in now'], 'sign in')[0].text).toBe('sign in');
});

test('Latin OK matches the Cyrillic letters that look the same', () => {
  expect(findMatches(['ОК'], 'OK')).toHaveLength(1);
});

test.each([
  ['Далі', true],
  ['Open the Налаштування screen of the app', true],
  ['ОК ж Battery saver is on', false],
])('"%s" counts as Cyrillic: %s', (text, expected) => {
  expect(isCyrillicText(createWords(text))).toBe(expected);
});
