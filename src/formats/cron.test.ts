import { getNextCronTime } from './cron';

function listTimes(expression, startTime, count, timeZone = 'Europe/Berlin') {
  let epochMs = Date.parse(startTime);
  return Array.from({ length: count }, () => {
    epochMs = getNextCronTime(expression, epochMs, timeZone);
    return new Date(epochMs).toISOString().slice(5, 16);
  });
}

test('a daily time that the spring change skips matches when the gap ends', () => {
  expect(listTimes('30 2 * * *', '2027-03-27T12:00Z', 2)).toEqual(['03-28T01:00', '03-29T00:30']);
});

test('a daily time that the autumn change repeats matches once', () => {
  expect(listTimes('30 2 * * *', '2027-10-30T12:00Z', 2)).toEqual(['10-31T00:30', '11-01T01:30']);
});

test('a daily time does not match again when asked inside the repeated hour', () => {
  expect(listTimes('30 2 * * *', '2027-10-31T01:10Z', 1)).toEqual(['11-01T01:30']);
});

test('every 15 minutes matches 8 times in the two hours around the autumn change', () => {
  const times = listTimes('*/15 * * * *', '2027-10-30T23:59Z', 9);
  expect(times.slice(7)).toEqual(['10-31T01:45', '10-31T02:00']);
});

test('a date that never occurs has no next time', () => {
  expect(getNextCronTime('0 0 30 2 *', 0, 'UTC')).toBeNull();
});

test('an invalid expression is named in the error', () => {
  expect(() => getNextCronTime('61 * * * *', 0, 'UTC')).toThrow('“61 * * * *”');
});
