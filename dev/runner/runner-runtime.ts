import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ImportPlan } from '../../src/library/macro-import';
import { createFileTooLargeError } from '../../src/macro/file-format/file-size';
import { LIMITS } from '../../src/macro/limits';
import type { Runtime } from '../../src/runtime/create-runtime';
import { createNodeEnvironment } from '../stand-ins/create-node-environment';
import type { StandInEnvironment } from '../stand-ins/environment';

/** npm starts scripts in the project's root; INIT_CWD is where the user typed the command. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** The directory is deleted on exit. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tapwren-runner-'));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** A fresh install. Without filesDirectory, the macro's files are deleted on exit. */
export function createRunnerEnvironment(filesDirectory?: string): Promise<StandInEnvironment> {
  const temporaryDirectory = createTemporaryDirectory();
  return createNodeEnvironment({
    filesDirectory: filesDirectory
      ? resolveArgumentPath(filesDirectory)
      : path.join(temporaryDirectory, 'files'),
    cacheDirectory: path.join(temporaryDirectory, 'cache'),
  });
}

/** Imports a file as the app does, and enables its macros. Their triggers stay disabled. */
export async function importMacroFile(runtime: Runtime, fileArgument: string): Promise<ImportPlan> {
  const filePath = resolveArgumentPath(fileArgument);
  if (statSync(filePath).size > LIMITS.importFileBytes) {
    throw createFileTooLargeError();
  }
  const plan = await runtime.library.planImport(readFileSync(filePath, 'utf8'));
  plan.macros.forEach(({ macro }) => (macro.enabled = true));
  await runtime.library.applyImport(plan);
  return plan;
}
