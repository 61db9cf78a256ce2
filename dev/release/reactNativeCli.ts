import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../server/paths';

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

export function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', packageName);
}

/** Runs `react-native` with `cliArguments`, and returns its standard output. */
export function runReactNativeCli(cliArguments: string[]): string {
  const cliPath = path.join(getPackageDirectory('react-native'), 'cli.js');
  const {status, stdout} = spawnSync(
    process.execPath,
    [cliPath, ...cliArguments],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    throw new Error(`react-native ${cliArguments[0]} exited with ${status}`);
  }
  return stdout;
}
