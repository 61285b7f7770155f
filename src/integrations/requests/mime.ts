import { base64 } from '@scure/base';
import { chunk } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { convertToText, createValueError } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import { encodeUrlComponent } from '../../network/url';
import type { RequestTemplate } from '../connector-schema';
import type { UploadFile } from './filters';
import { findFile, renderObject, type TemplateScope } from './template';

const ADDRESS_HEADERS = { from: 'From', to: 'To', cc: 'Cc', bcc: 'Bcc', replyTo: 'Reply-To' };
/** Base64 has no underscore, so no part can contain a boundary. */
const BOUNDARY_PREFIX = 'tapwren_';

/** RFC 2047. Eleven characters of four bytes stay within the 75 that an encoded word may have. */
function encodeWords(text: string): string {
  return /^[\x20-\x7e]{0,900}$/.test(text) && !text.includes('=?')
    ? text
    : chunk([...text.replace(/[\r\n]+/g, ' ')], 11)
        .map((characters) => `=?UTF-8?B?${base64.encode(strToU8(characters.join('')))}?=`)
        .join('\r\n ');
}

function formatAddresses(value: Value): string {
  const addresses = [value].flat().map(convertToText).join(', ');
  if (/[\r\n]/.test(addresses)) {
    throw createValueError('integrations.error.invalidAddress', value);
  }
  return addresses
    .replace(
      /([^,<>]*[^\x20-\x7e][^,<>]*)</g,
      (_match, name: string) => ` ${encodeWords(name.trim())} <`,
    )
    .trim();
}

function formatPart(headers: string[], bytes: Uint8Array): string {
  const content = base64.encode(bytes).replace(/.{76}(?!$)/g, '$&\r\n');
  return [...headers, 'Content-Transfer-Encoding: base64', '', content].join('\r\n');
}

function formatAttachment({ details, bytes }: UploadFile): string {
  const fileName = encodeUrlComponent(details.fileName).replaceAll("'", '%27');
  return formatPart(
    [
      `Content-Type: ${details.mimeType}`,
      `Content-Disposition: attachment; filename*=UTF-8''${fileName}`,
    ],
    bytes,
  );
}

function joinParts(subtype: string, parts: string[]): string {
  const boundary = BOUNDARY_PREFIX + subtype;
  return parts.length === 1
    ? parts[0]!
    : [
        `Content-Type: multipart/${subtype}; boundary=${boundary}`,
        '',
        ...parts.flatMap((part) => [`--${boundary}`, part]),
        `--${boundary}--`,
      ].join('\r\n');
}

/** Builds an RFC 5322 message. No value can add a header. */
export function buildMimeMessage(
  template: NonNullable<RequestTemplate['mime']>,
  scope: TemplateScope,
): string {
  const fields = renderObject(template, scope);
  const attachment = findFile(template.attachment, scope);
  const formatText = (subtype: string, text: Value): string =>
    formatPart([`Content-Type: text/${subtype}; charset=UTF-8`], strToU8(convertToText(text)));
  const content = joinParts('alternative', [
    ...(fields.text || !fields.html ? [formatText('plain', fields.text ?? '')] : []),
    ...(fields.html ? [formatText('html', fields.html)] : []),
  ]);
  return [
    ...Object.entries(ADDRESS_HEADERS)
      .filter(([name]) => fields[name])
      .map(([name, header]) => `${header}: ${formatAddresses(fields[name]!)}`),
    `Subject: ${encodeWords(convertToText(fields.subject ?? ''))}`,
    'MIME-Version: 1.0',
    joinParts('mixed', attachment ? [content, formatAttachment(attachment)] : [content]),
  ].join('\r\n');
}
