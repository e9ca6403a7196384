import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or the first Chromium on `PATH`. */
export function findChromiumPath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath)
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
