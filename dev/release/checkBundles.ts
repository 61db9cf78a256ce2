import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../server/paths';
import {findDevelopmentSources} from './findDevelopmentSources';
import {
  getPackageDirectory,
  PLATFORMS,
  runReactNativeCli,
  type Platform,
} from './reactNativeCli';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

const HERMESC_PATH = path.join(
  getPackageDirectory('hermes-compiler'),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Writes the release bundle and its source map, and returns the bundle's path. */
function buildBundle(platform: Platform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function assertNoDevelopmentSources(bundlePath: string): void {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, PROJECT_DIRECTORY);
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains ${developmentSources.join(', ')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = buildBundle(platform);
  assertNoDevelopmentSources(bundlePath);
  const byteCount = compileBundle(bundlePath);
  console.log(
    `${platform}: ${byteCount} bytes of Hermes bytecode, no development code`,
  );
}
