import { sumForegroundMs } from './app-usage';

test.each([
  [
    'clips a session to the range',
    [
      ['resumed', 'A', 0],
      ['paused', 'A', 150],
    ],
    50,
  ],
  [
    'counts overlapping activities once',
    [
      ['resumed', 'A', 110],
      ['resumed', 'B', 120],
      ['paused', 'A', 130],
      ['paused', 'B', 140],
    ],
    30,
  ],
  ['ends an open session with the range', [['resumed', 'A', 190]], 10],
  [
    'ends a session at shutdown',
    [
      ['resumed', 'A', 100],
      ['shutdown', '', 120],
    ],
    20,
  ],
])('screen time %s', (_name, rows, expectedMs) => {
  const events = rows.map(([type, activityName, epochMs]) => ({
    packageName: 'app',
    type,
    activityName,
    epochMs,
  }));

  expect(sumForegroundMs(events, 100, 200).get('app')).toBe(expectedMs);
});
