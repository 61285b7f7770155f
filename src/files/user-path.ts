import { UserError } from '../i18n/user-error';

// A user path is `Reports/june.csv` for the app's files, or `/Documents/june.csv` for the granted
// directory named Documents. The empty path is the app's files directory.

const MAX_NAME_BYTES = 255;

export function splitPath(path: string): string[] {
  return path.split('/').filter((name) => name !== '' && name !== '.');
}

/** Throws for a path that could leave its root or that no file system accepts. */
export function normalizePath(path: string): string {
  const names = splitPath(path);
  if (names.includes('..')) {
    throw new UserError('files.error.parentReference', { path });
  }
  if (/^(content|https?):\/\//i.test(path) || /\p{Cc}/u.test(path)) {
    throw new UserError('files.error.invalidPath', { path });
  }
  if (names.some((name) => new TextEncoder().encode(name).length > MAX_NAME_BYTES)) {
    throw new UserError('files.error.nameTooLong');
  }
  return (path.startsWith('/') ? '/' : '') + names.join('/');
}

export function joinPath(directoryPath: string, relativePath: string): string {
  return normalizePath(
    directoryPath === '' ? splitPath(relativePath).join('/') : `${directoryPath}/${relativePath}`,
  );
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** path must be inside directoryPath. */
export function getRelativePath(directoryPath: string, path: string): string {
  return directoryPath === '' ? path : path.slice(directoryPath.length + 1);
}

/** The extension has no dot. A name such as `.nomedia` has none. */
export function splitFileName(path: string): { baseName: string; extension: string } {
  const name = getFileName(path);
  const dotIndex = name.lastIndexOf('.');
  return dotIndex > 0
    ? { baseName: name.slice(0, dotIndex), extension: name.slice(dotIndex + 1) }
    : { baseName: name, extension: '' };
}

/** Turns a name from outside, such as a download's, into one valid path component. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[\p{Cc}"*/:<>?\\|]/gu, '_').trim();
  return /^\.*$/.test(safeName) ? 'file' : safeName;
}
