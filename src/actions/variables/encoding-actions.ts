import { escape as escapeHtml } from 'es-toolkit';
import { parseJson } from '../../formats/json';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { createUuid } from '../../macro/uuid';
import { formatDateTime } from '../../macro/values/date-time';
import { isValueObject, type ValueObject } from '../../macro/values/value';
import { defineAction, defineGroup } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  defineSecretParam,
  defineTextParam,
} from '../params';
import { decodeBytes, decodeUtf8, encodeBytes, encodeUtf8 } from './byte-encoding';
import { TEXT_PARAM } from './data-params';

const ENCODING_TEXTS = { optionKeyPrefix: 'data.encoding', labelKey: 'data.encoding' } as const;
const ENCODING_PARAM = defineChoiceParam({
  options: ['base64', 'base64Url', 'hex', 'url', 'form', 'html'],
  ...ENCODING_TEXTS,
});
const DIGEST_PARAMS = {
  algorithm: defineChoiceParam({
    options: ['SHA-256', 'SHA-512', 'SHA-384', 'SHA3-256', 'SHA-1', 'MD5'],
    isVerbatim: true,
    labelKey: 'data.algorithm',
  }),
  encoding: defineChoiceParam({
    options: ['hex', 'base64', 'base64Url'],
    ...ENCODING_TEXTS,
    isAdvanced: true,
  }),
};
const PASSPHRASE_PARAM = defineSecretParam({ labelKey: 'data.passphrase' });
const MOCK_DIGEST = '185f8db32271fe25f561a6fc938b2e264306ec304eda518007d1764826381969';
/** The latest time that a Date holds, in seconds. */
const MAX_UNIX_SECONDS = 8.64e12;

function encodeUrlComponent(text: string): string {
  // The round trip replaces a lone surrogate, on which encodeURIComponent throws.
  return encodeURIComponent(decodeUtf8(encodeUtf8(text))).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function decodeUrlComponent(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    throw new UserError('dataError.notEncoded', { encoding: translate('data.encoding.url') });
  }
}

function assertPassphrase(passphrase: string): string {
  if (passphrase === '') {
    throw new UserError('dataError.emptyPassphrase');
  }
  return passphrase;
}

function decodeJwtPart(part = ''): ValueObject {
  try {
    const value = parseJson(decodeUtf8(decodeBytes(part, 'base64Url')));
    if (isValueObject(value)) {
      return value;
    }
  } catch {
    // Reported below, without the token's content.
  }
  throw new UserError('dataError.notJwt');
}

const encodeText = defineAction({
  type: 'encodeText',
  icon: 'binary',
  params: { text: TEXT_PARAM, encoding: ENCODING_PARAM },
  output: { type: 'text', defaultName: 'encoded', mock: 'SGVsbG8=' },
  example: { text: 'Hello', encoding: 'base64' },
  executeStep({ text, encoding }) {
    switch (encoding) {
      case 'url':
        return encodeUrlComponent(text);
      case 'form':
        return encodeUrlComponent(text).replace(/%20/g, '+');
      case 'html':
        return escapeHtml(text);
      default:
        return encodeBytes(encodeUtf8(text), encoding);
    }
  },
});

const decodeText = defineAction({
  type: 'decodeText',
  icon: 'text-initial',
  params: { text: TEXT_PARAM, encoding: ENCODING_PARAM },
  output: { type: 'text', defaultName: 'decoded', mock: 'Hello' },
  example: { text: 'SGVsbG8=', encoding: 'base64' },
  async executeStep({ text, encoding }) {
    switch (encoding) {
      case 'url':
        return decodeUrlComponent(text);
      case 'form':
        return decodeUrlComponent(text.replace(/\+/g, ' '));
      case 'html':
        return (await import('entities/decode')).decodeHTML(text);
      default:
        return decodeUtf8(decodeBytes(text, encoding));
    }
  },
});

const hashText = defineAction({
  type: 'hashText',
  icon: 'hash',
  params: { text: TEXT_PARAM, ...DIGEST_PARAMS },
  output: { type: 'text', defaultName: 'hash', mock: MOCK_DIGEST },
  example: { text: 'Hello' },
  async executeStep({ text, algorithm, encoding }, { clock }) {
    const { computeDigest } = await import('./cryptography');
    return encodeBytes(await computeDigest(encodeUtf8(text), algorithm, clock), encoding);
  },
});

const computeHmac = defineAction({
  type: 'computeHmac',
  icon: 'signature',
  params: {
    text: TEXT_PARAM,
    key: defineSecretParam(),
    ...DIGEST_PARAMS,
    keyEncoding: defineChoiceParam({
      options: ['text', 'hex', 'base64'],
      optionKeyPrefix: 'data.encoding',
      isAdvanced: true,
    }),
  },
  output: { type: 'text', defaultName: 'signature', mock: MOCK_DIGEST },
  example: { text: 'Hello', key: '{{secret.signingKey}}' },
  async executeStep({ text, key, algorithm, encoding, keyEncoding }, { clock }) {
    const { computeDigest } = await import('./cryptography');
    const keyBytes = keyEncoding === 'text' ? encodeUtf8(key) : decodeBytes(key, keyEncoding);
    return encodeBytes(await computeDigest(encodeUtf8(text), algorithm, clock, keyBytes), encoding);
  },
});

const encryptText = defineAction({
  type: 'encryptText',
  icon: 'lock',
  params: { text: TEXT_PARAM, passphrase: PASSPHRASE_PARAM },
  effects: ['keyDerivation'],
  output: { type: 'text', defaultName: 'encrypted', mock: 'tw1.q83vEjRWeJCrze8SNFZ4kA' },
  example: { text: 'Hello', passphrase: '{{secret.passphrase}}' },
  executeStep: async ({ text, passphrase }, { keyDerivation, random }) =>
    (await import('./cryptography')).encryptMessage(
      text,
      assertPassphrase(passphrase),
      keyDerivation,
      random,
    ),
});

const decryptText = defineAction({
  type: 'decryptText',
  icon: 'lock-open',
  params: {
    text: TEXT_PARAM,
    passphrase: PASSPHRASE_PARAM,
    isHiddenFromLog: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
  },
  effects: ['keyDerivation'],
  output: { type: 'text', defaultName: 'decrypted', mock: 'Hello' },
  example: { text: '{{encrypted}}', passphrase: '{{secret.passphrase}}' },
  async executeStep({ text, passphrase, isHiddenFromLog }, { keyDerivation, run }) {
    const { decryptMessage } = await import('./cryptography');
    const plainText = await decryptMessage(text, passphrase, keyDerivation);
    if (isHiddenFromLog) {
      run.registerSecret(plainText);
    }
    return plainText;
  },
});

const generateUuid = defineAction({
  type: 'generateUuid',
  icon: 'id-card',
  canFail: false,
  params: {
    hasHyphens: defineBooleanParam({ defaultValue: true, isAdvanced: true }),
    isUpperCase: defineBooleanParam({ isAdvanced: true, labelKey: 'data.isUpperCase' }),
  },
  output: { type: 'text', defaultName: 'uuid', mock: '3f2b8c1e-7a4d-4e9b-9c55-0d1f6a2b7e38' },
  example: {},
  executeStep({ hasHyphens, isUpperCase }, { random }) {
    const uuid = createUuid(random).replace(/-/g, hasHyphens ? '-' : '');
    return isUpperCase ? uuid.toUpperCase() : uuid;
  },
});

const generateTotp = defineAction({
  type: 'generateTotp',
  icon: 'shield-check',
  params: {
    seed: defineSecretParam(),
    minRemainingSeconds: defineNumberParam({ min: 0, max: 25, defaultValue: 3, isAdvanced: true }),
    digitCount: defineNumberParam({
      min: 6,
      max: 10,
      isInteger: true,
      defaultValue: 6,
      isAdvanced: true,
    }),
    periodSeconds: defineNumberParam({
      min: 1,
      max: 3600,
      isInteger: true,
      defaultValue: 30,
      isAdvanced: true,
    }),
    algorithm: defineChoiceParam({
      options: ['SHA1', 'SHA256', 'SHA512'],
      isVerbatim: true,
      isAdvanced: true,
      labelKey: 'data.algorithm',
    }),
  },
  output: { type: 'text', defaultName: 'code', mock: '048291' },
  example: { seed: '{{secret.totpSeed}}' },
  async executeStep(
    { seed, minRemainingSeconds, digitCount, periodSeconds, algorithm },
    { clock },
  ) {
    const { TOTP, URI } = await import('otpauth/slim');
    let generator;
    try {
      generator = /^\s*otpauth:/i.test(seed)
        ? URI.parse(seed.trim())
        : new TOTP({
            secret: seed.replace(/[\s-]/g, ''),
            digits: digitCount,
            period: periodSeconds,
            algorithm,
          });
    } catch {
      // Reported below: the library's message quotes the seed.
    }
    if (!(generator instanceof TOTP) || generator.secret.bytes.length === 0) {
      throw new UserError('dataError.notTotpSeed');
    }
    const remainingMs = generator.remaining({ timestamp: clock.getEpochMs() });
    if (remainingMs < minRemainingSeconds * 1000) {
      await clock.sleep(remainingMs);
    }
    return generator.generate({ timestamp: clock.getEpochMs() });
  },
});

const decodeJwt = defineAction({
  type: 'decodeJwt',
  icon: 'key-round',
  params: { token: defineTextParam({ isIdentifier: true }) },
  output: {
    type: 'json',
    defaultName: 'jwt',
    mock: {
      header: { alg: 'HS256' },
      payload: { sub: '4821' },
      expiresAt: '2027-03-14T09:30:00+01:00',
      isExpired: false,
    },
  },
  example: { token: 'eyJhbGciOiJub25lIn0.eyJzdWIiOiI0ODIxIn0.' },
  executeStep({ token }, { clock }) {
    const [headerPart, payloadPart] = token
      .trim()
      .replace(/^Bearer\s+/i, '')
      .split('.');
    const payload = decodeJwtPart(payloadPart);
    const expiryMs =
      typeof payload.exp === 'number' && Math.abs(payload.exp) < MAX_UNIX_SECONDS
        ? payload.exp * 1000
        : null;
    return {
      header: decodeJwtPart(headerPart),
      payload,
      expiresAt: expiryMs === null ? null : formatDateTime(expiryMs, clock.getTimeZone()),
      isExpired: expiryMs !== null && expiryMs <= clock.getEpochMs(),
    };
  },
});

export const encodingActions = defineGroup('variables', 'encoding', [
  encodeText,
  decodeText,
  hashText,
  computeHmac,
  encryptText,
  decryptText,
  generateUuid,
  generateTotp,
  decodeJwt,
]);
