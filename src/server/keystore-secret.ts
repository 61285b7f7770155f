import type { Keystore } from '../platform/core';
import { getErrorCode } from '../platform/platform-error';

/** Stores the result of createValue when alias is absent, or when Android has invalidated its key. */
export async function getOrCreateSecret(
  keystore: Keystore,
  alias: string,
  createValue: () => string | Promise<string>,
): Promise<string> {
  const storedValue = await keystore.getSecret(alias).catch((error: unknown) => {
    if (getErrorCode(error) !== 'KEY_LOST') {
      throw error;
    }
    return null;
  });
  if (storedValue !== null) {
    return storedValue;
  }
  const value = await createValue();
  await keystore.setSecret(alias, value);
  return value;
}
