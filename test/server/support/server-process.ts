import { spawn } from 'node:child_process';

import { PROJECT_DIRECTORY } from '../../../scripts/paths';

export interface ServerProcess {
  /** Returns standard output and standard error so far. */
  getOutput(): string;
  /** Rejects when the process exits before `pattern` appears. */
  waitForOutput(pattern: RegExp): Promise<RegExpExecArray>;
  /** Resolves with the exit code. */
  waitForExit(): Promise<number | null>;
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>;
}

export interface ListeningServerProcess extends ServerProcess {
  baseUrl: string;
}

/** Runs the server's entry point on a free loopback port. An undefined value in `environment` unsets the variable. */
export function spawnServerProcess(environment: Record<string, string | undefined>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/index.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      output += chunk;
    });
  }

  function waitForOutput(pattern: RegExp): Promise<RegExpExecArray> {
    return new Promise((resolve, reject) => {
      function checkOutput(): void {
        const match = pattern.exec(output);
        if (!match) return;
        child.stdout.off('data', checkOutput);
        resolve(match);
      }
      child.stdout.on('data', checkOutput);
      checkOutput();
      void exitCode.then((code) => reject(new Error(`Server exited with ${code} before ${pattern}:\n${output}`)));
    });
  }

  return {
    getOutput: () => output,
    waitForOutput,
    waitForExit: () => exitCode,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

export async function startServerProcess(databaseUrl: string): Promise<ListeningServerProcess> {
  const serverProcess = spawnServerProcess({ DATABASE_URL: databaseUrl });
  const [baseUrl] = await serverProcess.waitForOutput(/(?<=Server listening at )http:[^"]+(?=")/);
  return { ...serverProcess, baseUrl };
}
