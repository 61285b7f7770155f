import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export interface ProjectFile {
  /** Relative to the project's root. */
  path: string;
  text: string;
}

export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** Lists the paths under directory, at any depth, that end with suffix. */
export function listProjectFiles(directory: string, suffix: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => `${directory}/${filePath.replaceAll(path.sep, '/')}`);
}

export function readProjectFiles(directory: string, suffix: string): ProjectFile[] {
  return listProjectFiles(directory, suffix).map((filePath) => ({
    path: filePath,
    text: readProjectFile(filePath),
  }));
}

/** Lists the manifests of the npm dependencies, which the build merges into the app's. */
export function listLibraryManifests(): string[] {
  return Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(path.join(PROJECT_DIRECTORY, manifestPath)));
}

/** Returns the first capture group of each match of a global pattern. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1] ?? '');
}
