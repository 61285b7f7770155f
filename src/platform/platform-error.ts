/**
 * A platform call rejects with an Error whose `code` is one of the UPPER_SNAKE_CASE codes that its
 * interface documents. React Native copies the code of a rejected Kotlin promise to that property.
 */
export class PlatformError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string | undefined {
  const code = (error as { code?: unknown } | null)?.code;
  return typeof code === 'string' ? code : undefined;
}
