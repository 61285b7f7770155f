import { gcm } from '@noble/ciphers/aes.js';
import { hmac } from '@noble/hashes/hmac.js';
import { md5, sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { sha3_256 } from '@noble/hashes/sha3.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { StepClock } from '../../engine/step-context';
import { UserError } from '../../i18n/user-error';
import type { KeyDerivation, RandomSource } from '../../platform/core';
import { decodeBytes, decodeUtf8, encodeBytes, encodeUtf8 } from './byte-encoding';

const HASHES = {
  'SHA-256': sha256,
  'SHA-512': sha512,
  'SHA-384': sha384,
  'SHA3-256': sha3_256,
  'SHA-1': sha1,
  MD5: md5,
};
export type HashName = keyof typeof HASHES;

const HASH_CHUNK_SIZE = 16_384;
const MESSAGE_PREFIX = 'tw1.';
const SALT_SIZE = 16;
const NONCE_SIZE = 12;

/** Returns the hash of bytes, or their HMAC when key is given. */
export async function computeDigest(
  bytes: Uint8Array,
  hashName: HashName,
  clock: StepClock,
  key?: Uint8Array,
): Promise<Uint8Array> {
  const hasher = key ? hmac.create(HASHES[hashName], key) : HASHES[hashName].create();
  for (let offset = 0; offset < bytes.length; offset += HASH_CHUNK_SIZE) {
    hasher.update(bytes.subarray(offset, offset + HASH_CHUNK_SIZE));
    await clock.yieldControl();
  }
  return hasher.digest();
}

function encodePassphrase(passphrase: string): Uint8Array {
  return encodeUtf8(passphrase.normalize('NFC'));
}

/** Returns MESSAGE_PREFIX followed by the Base64url of salt, nonce and AES-256-GCM ciphertext. */
export async function encryptMessage(
  text: string,
  passphrase: string,
  keyDerivation: KeyDerivation,
  random: RandomSource,
): Promise<string> {
  const salt = random.getRandomBytes(SALT_SIZE);
  const nonce = random.getRandomBytes(NONCE_SIZE);
  const key = await keyDerivation.deriveKey(encodePassphrase(passphrase), salt);
  const ciphertext = gcm(key, nonce).encrypt(encodeUtf8(text));
  return MESSAGE_PREFIX + encodeBytes(concatBytes(salt, nonce, ciphertext), 'base64Url');
}

export async function decryptMessage(
  message: string,
  passphrase: string,
  keyDerivation: KeyDerivation,
): Promise<string> {
  if (!message.trim().startsWith(MESSAGE_PREFIX)) {
    throw new UserError('dataError.notEncrypted');
  }
  try {
    const bytes = decodeBytes(message.trim().slice(MESSAGE_PREFIX.length), 'base64Url');
    const key = await keyDerivation.deriveKey(
      encodePassphrase(passphrase),
      bytes.subarray(0, SALT_SIZE),
    );
    return decodeUtf8(
      gcm(key, bytes.subarray(SALT_SIZE, SALT_SIZE + NONCE_SIZE)).decrypt(
        bytes.subarray(SALT_SIZE + NONCE_SIZE),
      ),
    );
  } catch {
    throw new UserError('dataError.decryptionFailed');
  }
}
