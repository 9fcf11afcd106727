import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import { listenOnLoopback } from './loopback';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export interface EntryProcess {
  processId: number | undefined;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  /** Rejects if the process exits before it has written `text`. */
  waitForOutput(text: string): Promise<void>;
  /** Returns the exit code, or null if a signal ended the process. */
  waitForExit(): Promise<number | null>;
  /** Sends `signal` and returns as `waitForExit` does. */
  kill(signal: NodeJS.Signals): Promise<number | null>;
}

/** Runs a TypeScript file of this project. It inherits no environment variable. */
export function spawnEntry(
  entryPath: string,
  environment: NodeJS.ProcessEnv,
  commandArguments: string[] = [],
): EntryProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: environment,
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    processId: child.pid,
    getOutput: () => output,
    async waitForOutput(text) {
      while (!output.includes(text)) {
        if (child.stdout.closed)
          throw new Error(`${entryPath} exited before "${text}":\n${output}`);
        await Promise.race([once(child.stdout, 'data'), exitCode]);
      }
    },
    waitForExit: () => exitCode,
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Returns the origin of a loopback port that is free now. */
export async function findFreeOrigin(): Promise<string> {
  const server = createServer();
  const origin = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return origin;
}
