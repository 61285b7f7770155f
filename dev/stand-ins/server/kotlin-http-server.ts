import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { HttpServer, ServerRequest } from '../../../src/platform/server';

/** `npm run test:kotlin` writes this file. */
export const KOTLIN_CLASSPATH_FILE = path.join(
  __dirname,
  '../../../android/core/build/test-classpath.txt',
);

/** The phone's own transport in a JVM, with standard input and output in place of the TurboModule. */
export function createKotlinHttpServer(): HttpServer {
  let child: ChildProcess | undefined;

  async function stopServer(): Promise<void> {
    if (child?.exitCode === null) {
      child.stdin!.end();
      await once(child, 'exit');
    }
  }

  return {
    stopServer,
    async startServer(options, handleRequest) {
      await stopServer();
      const classpath = readFileSync(KOTLIN_CLASSPATH_FILE, 'utf8');
      const jvm = spawn(
        'java',
        [
          '-Xmx128m',
          '-Dstdout.encoding=UTF-8',
          '-Dfile.encoding=UTF-8',
          '-cp',
          classpath,
          'com.tapwren.core.server.StdioServerKt',
          JSON.stringify(options),
        ],
        { stdio: ['pipe', 'pipe', 'inherit'] },
      );
      child = jvm;
      return new Promise((resolve, reject) => {
        jvm.on('error', reject);
        jvm.on('exit', (exitCode) => reject(new Error(`The JVM exited with code ${exitCode}.`)));
        createInterface(jvm.stdout).on('line', async (line) => {
          const message = JSON.parse(line) as
            number | { requestId: number; request: ServerRequest };
          if (typeof message === 'number') {
            resolve(message);
          } else {
            const response = await handleRequest(message.request);
            jvm.stdin.write(`${message.requestId} ${JSON.stringify(response)}\n`);
          }
        });
      });
    },
  };
}
