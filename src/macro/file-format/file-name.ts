export const MACRO_FILE_EXTENSION = '.automator.json';

/** At four UTF-8 bytes a character, this leaves room for an extension within 255 bytes. */
const MAX_BASE_LENGTH = 56;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|(com|lpt)[\d¹²³]) *(\.|$)/i;

/** Returns a file name that is valid on Android, Windows and macOS. */
export function buildFileName(title: string, extension: string): string {
  const baseName = [...title.replace(/[<>:"/\\|?*\p{Cc}\p{Surrogate}]/gu, '-')]
    .slice(0, MAX_BASE_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  const needsPrefix = baseName === '' || WINDOWS_DEVICE_NAME.test(baseName);
  return `${needsPrefix ? '_' : ''}${baseName}${extension}`;
}
