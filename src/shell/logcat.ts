import type { Table } from '../macro/values/table';

export const LOG_LEVELS = ['verbose', 'debug', 'info', 'warning', 'error', 'fatal'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

/** A line of `logcat -v epoch`: time, process id, thread id, priority, tag and message. */
const LINE_PATTERN = /^\s*(\d+\.\d+)\s+(\d+)\s+\d+ ([VDIWEF]) (.*?)\s*: (.*)$/;

export function getPriorityLetter(level: LogLevel): string {
  return level.charAt(0).toUpperCase();
}

export function parseLogcat(output: string): Table {
  return output.split('\n').flatMap((line) => {
    const [, epochSeconds, processId, letter, tag = '', message = ''] =
      LINE_PATTERN.exec(line) ?? [];
    const level = LOG_LEVELS.find((candidate) => getPriorityLetter(candidate) === letter);
    if (!level) {
      return [];
    }
    const time = new Date(Math.round(Number(epochSeconds) * 1000)).toISOString();
    return [{ time, level, tag, message, processId: Number(processId) }];
  });
}
