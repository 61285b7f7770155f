const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  importFileBytes: 20 * MEGABYTE,
  macroNameLength: 80,
  stepCount: 5_000,
  blockDepth: 50,
  callDepth: 20,
  defaultIterationCount: 10_000,
  valueBytes: 20 * MEGABYTE,
  valueDepth: 200,
  queuedRunCount: 5,
  firstLogEntryCount: 1_000,
  lastLogEntryCount: 4_000,
  previewLength: 1_024,
  serverBodyBytes: MEGABYTE,
} as const;
