import { spawn } from 'node:child_process';
import { createReadStream, createWriteStream, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { LIMITS } from '../../../src/macro/limits';
import { PlatformError } from '../../../src/platform/platform-error';
import type { ShellRequest, ShellResult } from '../../../src/platform/shell';
import type { HostOptions } from '../create-host-stand-ins';

export interface ShellHost {
  systemShell: {
    executeCommand(request: ShellRequest, signal?: AbortSignal): Promise<ShellResult>;
  };
}

/** Android's shell is mksh. */
export function findSystemShell(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.some((directory) => existsSync(path.join(directory, 'mksh'))) ? 'mksh' : 'sh';
}

async function readText(stream: Readable): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount > LIMITS.valueBytes) {
      throw new PlatformError('SHELL_OUTPUT_TOO_LARGE', 'The output exceeds LIMITS.valueBytes.');
    }
  }
  return Buffer.concat(chunks).toString();
}

export function createShellHost({ filesDirectory }: HostOptions): ShellHost {
  function executeCommand(request: ShellRequest, signal?: AbortSignal): Promise<ShellResult> {
    const { command, timeoutMs, inputText, inputPath, outputPath } = request;
    mkdirSync(filesDirectory, { recursive: true });
    // A process group of its own lets a timeout end the command's children too.
    const child = spawn(findSystemShell(), ['-c', command], {
      cwd: filesDirectory,
      detached: true,
      env: { PATH: process.env.PATH, HOME: filesDirectory, LANG: 'C.UTF-8' },
    });
    // A command may exit without reading its input.
    child.stdin.on('error', () => undefined);

    return new Promise((resolve, reject) => {
      function failCommand(error: unknown): void {
        reject(error);
        try {
          process.kill(-child.pid!, 'SIGKILL');
        } catch {
          // The process group has already ended.
        }
      }
      const handleAbort = (): void => failCommand(new PlatformError('CANCELLED', 'Aborted.'));
      const timer = setTimeout(
        () => failCommand(new PlatformError('SHELL_TIMEOUT', `No exit within ${timeoutMs} ms.`)),
        timeoutMs,
      );
      signal?.addEventListener('abort', handleAbort);
      child.on('error', failCommand);
      if (inputPath) {
        createReadStream(inputPath).on('error', failCommand).pipe(child.stdin);
      } else {
        child.stdin.end(inputText);
      }
      Promise.all([
        outputPath
          ? pipeline(child.stdout, createWriteStream(outputPath)).then(() => '')
          : readText(child.stdout),
        readText(child.stderr),
        new Promise<number>((resolveCode) => child.on('exit', (code) => resolveCode(code ?? 137))),
      ])
        .then(([stdout, stderr, exitCode]) => resolve({ stdout, stderr, exitCode }), failCommand)
        .finally(() => {
          clearTimeout(timer);
          signal?.removeEventListener('abort', handleAbort);
        });
    });
  }

  return { systemShell: { executeCommand } };
}
