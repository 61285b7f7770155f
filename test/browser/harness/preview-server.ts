import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const PROJECT_DIRECTORY = join(__dirname, '../../..');
const VITE_PATH = join(PROJECT_DIRECTORY, 'node_modules/vite/bin/vite.js');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview and serves it on a free loopback port, unless PREVIEW_URL names a server. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, async stop() {} };
  }
  const workDirectory = join(PROJECT_DIRECTORY, `.cache/preview-${process.pid}`);
  const viteArguments = [
    '--config',
    'dev/preview/vite.config.mts',
    '--outDir',
    join(workDirectory, 'build'),
  ];
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    NO_COLOR: '1',
    PREVIEW_FILES_DIRECTORY: join(workDirectory, 'files'),
  };
  execFileSync(process.execPath, [VITE_PATH, 'build', ...viteArguments, '--logLevel', 'error'], {
    cwd: PROJECT_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  const serverProcess = spawn(
    process.execPath,
    [VITE_PATH, 'preview', ...viteArguments, '--port', '0'],
    {
      cwd: PROJECT_DIRECTORY,
      env,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  // Also stops the server after an uncaught error.
  process.once('exit', () => serverProcess.kill('SIGKILL'));
  const serverExit = once(serverProcess, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).on('line', (line) => {
      const match = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (match) {
        resolve(match[0]);
      }
    });
    serverProcess.on('exit', (exitCode) =>
      reject(new Error(`vite preview exited with code ${exitCode}.`)),
    );
  });
  return {
    url,
    async stop() {
      // The server writes to workDirectory until it has exited.
      serverProcess.kill('SIGKILL');
      await serverExit;
      await rm(workDirectory, { recursive: true, force: true });
    },
  };
}
