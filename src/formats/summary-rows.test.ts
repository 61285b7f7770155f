import { parseCsv } from './csv';

const CLEAN_ROWS = [
  { Item: 'Tea', Price: 4.5 },
  { Item: 'Cake', Price: 3 },
];

test.each([
  ['a total row', 'Item,Price\nTea,4.5\nCake,3\nTotal,7.5'],
  ['a total row with decimal commas', 'Item;Price\nTea;4,5\nCake;3\nИтого:;7,5'],
  ['a row of units', 'Item,Price\n,EUR\nTea,4.5\nCake,3'],
])('%s is not read as data', async (_name, csv) => {
  expect(await parseCsv(csv)).toEqual(CLEAN_ROWS);
});

test.each([
  ['an item named Total', 'Item,Price\nTea,4.5\nCake,3\nTotal,12'],
  ['a first row with an unknown price', 'Item,Price\nMilk,n/a\nTea,4.5\nCake,3'],
])('%s is read as data', async (_name, csv) => {
  expect(await parseCsv(csv)).toHaveLength(3);
});

test('keepsSummaryRows keeps a total row', async () => {
  expect(
    await parseCsv('Item,Price\nTea,4.5\nCake,3\nTotal,7.5', { keepsSummaryRows: true }),
  ).toHaveLength(3);
});

describe('a header of two rows', () => {
  const csv = 'Details,,Values\nId,Item,Price\nA,Tea,4.5\nB,Cake,3';

  test('is refused with the rows to choose from', async () => {
    await expect(parseCsv(csv)).rejects.toThrow('Rows 1 and 2');
  });

  test('is read once its row is chosen', async () => {
    expect(await parseCsv(csv, { headerRowNumber: 2 })).toMatchObject(CLEAN_ROWS);
  });
});
