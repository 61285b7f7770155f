export const EXIT_CODES = { ok: 0, failed: 1, refused: 2 } as const;

/** Prints its result and resolves with the exit code. A thrown error refuses the input. */
export type Command = (args: string[]) => Promise<number>;

/** Resolves once a pipe has taken the whole output, so that exiting does not truncate it. */
export function printJson(result: object): Promise<void> {
  return new Promise((resolve) => {
    process.stdout.write(`${JSON.stringify(result, null, 2)}\n`, () => resolve());
  });
}
