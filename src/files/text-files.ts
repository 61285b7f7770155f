import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { utf16fromStringLoose } from '@exodus/bytes/utf16.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { UserError } from '../i18n/user-error';
import type { FileReader } from './file-reader';
import type { FileWriter } from './file-writer';

export const TEXT_ENCODINGS = [
  'utf-8',
  'utf-16le',
  'utf-16be',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'koi8-u',
  'ibm866',
] as const;
export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export interface TextFormat {
  encoding: TextEncoding;
  hasBom?: boolean;
}

function encodeWithoutBom(text: string, encoding: TextEncoding): Uint8Array {
  if (encoding === 'utf-8') {
    return utf8fromStringLoose(text);
  }
  if (encoding === 'utf-16le' || encoding === 'utf-16be') {
    return encoding === 'utf-16le'
      ? utf16fromStringLoose(text, 'uint8-le')
      : utf16fromStringLoose(text, 'uint8-be');
  }
  try {
    return createSinglebyteEncoder(encoding)(text);
  } catch {
    throw new UserError('files.error.cannotEncode', { encoding });
  }
}

/** UTF-16 always gets a byte order mark, because readers cannot identify it otherwise. */
export function encodeText(text: string, { encoding, hasBom }: TextFormat): Uint8Array {
  const isMarked = encoding === 'utf-8' ? hasBom : encoding.startsWith('utf-16');
  return encodeWithoutBom(isMarked ? `\uFEFF${text}` : text, encoding);
}

function decodeText(bytes: Uint8Array, encoding: TextEncoding, path: string): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new UserError('files.error.wrongEncoding', { path, encoding: encoding.toUpperCase() });
  }
}

/** A byte order mark overrides defaultEncoding. */
export async function readTextFile(
  files: FileReader,
  path: string,
  defaultEncoding: TextEncoding = 'utf-8',
): Promise<TextFormat & { text: string }> {
  const bytes = await files.readBytes(path);
  const bomEncoding = getBOMEncoding(bytes);
  const encoding = bomEncoding ?? defaultEncoding;
  const text = decodeText(bytes, encoding, path);
  if (text.includes('\0')) {
    throw new UserError('files.error.notText', { path });
  }
  return { text, encoding, hasBom: bomEncoding !== null };
}

/** Appends in the file's own encoding. With lineEnding, text goes on a complete line of its own. */
export async function appendText(
  files: FileWriter,
  path: string,
  text: string,
  { lineEnding = '', ...format }: TextFormat & { lineEnding?: string },
): Promise<void> {
  const sizeBytes = (await files.findInfo(path))?.sizeBytes ?? 0;
  if (sizeBytes === 0) {
    return files.appendBytes(path, encodeText(text + lineEnding, format));
  }
  const encoding = getBOMEncoding(await files.readRange(path, 0, 3)) ?? format.encoding;
  const lineFeed = encodeWithoutBom('\n', encoding);
  const tail = await files.readRange(path, Math.max(0, sizeBytes - lineFeed.length), 2);
  const prefix = lineFeed.every((byte, index) => byte === tail[index]) ? '' : lineEnding;
  return files.appendBytes(path, encodeWithoutBom(prefix + text + lineEnding, encoding));
}
