import { base64, base64nopad, base64urlnopad, hex } from '@scure/base';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';

export type ByteEncoding = 'hex' | 'base64' | 'base64Url';

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(bytes);
  } catch {
    throw new UserError('dataError.notUtf8');
  }
}

export function encodeBytes(bytes: Uint8Array, encoding: ByteEncoding): string {
  return { hex, base64, base64Url: base64urlnopad }[encoding].encode(bytes);
}

/** Accepts line breaks, missing padding and both Base64 alphabets. The error omits text, which may be a key. */
export function decodeBytes(text: string, encoding: ByteEncoding): Uint8Array {
  const compactText = text.replace(/\s/g, '').replace(/={1,2}$/, '');
  try {
    return encoding === 'hex'
      ? hex.decode(compactText.replace(/^0x|:/g, ''))
      : base64nopad.decode(compactText.replace(/-/g, '+').replace(/_/g, '/'));
  } catch {
    throw new UserError('dataError.notEncoded', {
      encoding: translate(`data.encoding.${encoding}`),
    });
  }
}
