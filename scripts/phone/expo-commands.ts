import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../paths';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets/images'];

function runExpoCli(workingDirectory: string, cliArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** `expo prebuild` has no output option and replaces ios/ and android/, so it runs on a copy of its inputs. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  runExpoCli(outputDirectory, ['prebuild', '--no-install']);
}

export function exportBundles(outputDirectory: string): void {
  const platformArguments = ['--platform', 'ios', '--platform', 'android'];
  runExpoCli(PROJECT_DIRECTORY, [
    'export',
    ...platformArguments,
    '--output-dir',
    outputDirectory,
    '--dump-assetmap',
    '--source-maps',
  ]);
}

export function listLinkedExpoModules(platform: 'apple' | 'android'): string[] {
  const cliArguments = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  const output = execFileSync(process.execPath, cliArguments, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  return modules.map((module) => module.packageName);
}
