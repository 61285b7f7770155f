import {
  formatByteSize,
  formatDay,
  formatDuration,
  formatRelativeTime,
  formatTime,
} from './format';

const NOW_MS = Date.parse('2027-03-28T22:30:08.012Z');

test.each([
  [412, '412 ms'],
  [999.7, '1 s'],
  [1240, '1.2 s'],
  [60_000, '1 min'],
  [7_530_000, '2 h 5 min'],
])('a duration of %d ms reads "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, '0 B'],
  [1536, '1.5 KB'],
  [20 * 1024 ** 2, '20 MB'],
])('a size of %d bytes reads "%s"', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

test.each([
  [-59_000, 'just now'],
  [-7_300_000, '2 h ago'],
  [30_000, 'in 30 s'],
  [-8 * 86_400_000, 'Mar 20, 2027'],
])('a time %d ms from now reads "%s"', (offsetMs, expected) => {
  expect(formatRelativeTime(NOW_MS + offsetMs, NOW_MS, { timeZone: 'UTC' })).toBe(expected);
});

test('a time is shown in the given time zone', () => {
  expect(formatTime(NOW_MS, { timeZone: 'Europe/Berlin', precision: 'milliseconds' })).toBe(
    '00:30:08.012',
  );
});

test('a 23-hour day counts as one calendar day', () => {
  expect(formatDay(NOW_MS - 86_400_000, NOW_MS, { timeZone: 'Europe/Berlin' })).toBe(
    'Mar 27, 2027',
  );
});
