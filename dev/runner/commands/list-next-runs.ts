import { parseArgs } from 'node:util';
import { EMPTY_SCOPE } from '../../../src/engine/expressions/scope';
import { parseDateTime } from '../../../src/macro/values/date-time';
import { compileTrigger } from '../../../src/triggers/compile-trigger';
import {
  listNextRunTimes,
  type Schedule,
} from '../../../src/triggers/definitions/schedule-trigger';
import { EXIT_CODES, printJson, type Command } from '../command';

const MAX_RUN_COUNT = 10_000;

export const listNextRuns: Command = async (args) => {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'start-time': { type: 'string', default: new Date().toISOString() },
      'time-zone': { type: 'string', default: Intl.DateTimeFormat().resolvedOptions().timeZone },
      'run-count': { type: 'string', default: '3' },
    },
  });
  const runCount = Number(values['run-count']);
  if (positionals.length !== 1) {
    throw new Error('list-next-runs takes one quoted cron expression.');
  }
  if (!Number.isInteger(runCount) || runCount < 1 || runCount > MAX_RUN_COUNT) {
    throw new Error(
      `--run-count must be an integer from 1 to ${MAX_RUN_COUNT}, got "${values['run-count']}".`,
    );
  }
  // Throws a RangeError for an unknown zone.
  const { timeZone } = new Intl.DateTimeFormat('en', {
    timeZone: values['time-zone'],
  }).resolvedOptions();
  const { params } = compileTrigger(
    { type: 'schedule', config: { mode: 'cron', cronExpression: positionals[0]! } },
    EMPTY_SCOPE,
  );
  const times = listNextRunTimes(
    params as Schedule,
    parseDateTime(values['start-time'], timeZone),
    timeZone,
    runCount,
  );
  await printJson({ times: times.map((epochMs) => new Date(epochMs).toISOString()) });
  return EXIT_CODES.ok;
};
