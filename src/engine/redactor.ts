import { base64 } from '@scure/base';
import { strToU8 } from 'fflate';
import type { Value } from '../macro/values/value';

export const MASK = '••••••';
/** A text that ends in a cut-off secret is masked from this many of its characters on. */
const MIN_PREFIX_LENGTH = 4;

function listEncodings(secret: string): string[] {
  const bytes = strToU8(secret);
  // A lone surrogate would make encodeURIComponent throw.
  const urlEncoded = encodeURIComponent(secret.replace(/\p{Surrogate}/gu, '\uFFFD'));
  return [
    secret,
    urlEncoded,
    urlEncoded.replaceAll('%20', '+'),
    JSON.stringify(secret).slice(1, -1),
    base64.encode(bytes),
  ];
}

function maskTruncatedSecret(text: string, secret: string): string {
  const prefix = secret.slice(0, MIN_PREFIX_LENGTH);
  for (let start = text.indexOf(prefix); start >= 0; start = text.indexOf(prefix, start + 1)) {
    const end = text.indexOf('…', start);
    if (end >= start + MIN_PREFIX_LENGTH && secret.startsWith(text.slice(start, end))) {
      text = text.slice(0, start) + MASK + text.slice(end);
    }
  }
  return text;
}

/** Masks the secrets that a run has used, also in their URL, JSON and Base64 encodings. */
export class Redactor {
  /** Longest first, so that a secret that contains another is masked whole. */
  private secrets: string[] = [];

  constructor(secrets: readonly string[] = []) {
    secrets.forEach((secret) => this.registerSecret(secret));
  }

  registerSecret(secret: string): void {
    if (secret !== '' && !this.secrets.includes(secret)) {
      this.secrets = [...new Set([...this.secrets, ...listEncodings(secret)])].sort(
        (left, right) => right.length - left.length,
      );
    }
  }

  listSecrets(): string[] {
    return this.secrets;
  }

  redactText(text: string): string {
    for (const secret of this.secrets) {
      text = maskTruncatedSecret(text.replaceAll(secret, MASK), secret);
    }
    return text;
  }

  hasSecret(value: Value): boolean {
    if (this.secrets.length === 0) {
      return false;
    }
    const text = JSON.stringify(value);
    return this.secrets.some((secret) => text.includes(secret));
  }

  redactValue(value: Value): Value {
    if (!this.hasSecret(value)) {
      return value;
    }
    if (typeof value !== 'object' || value === null) {
      return this.redactText(String(value));
    }
    return Array.isArray(value)
      ? value.map((item) => this.redactValue(item))
      : Object.fromEntries(
          Object.entries(value).map(([key, field]) => [
            this.redactText(key),
            this.redactValue(field),
          ]),
        );
  }
}
