import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {
  getPackageDirectory,
  PLATFORMS,
  runReactNativeCli,
  type Platform,
} from './reactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<Platform, object | null>} | undefined
  >;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(getPackageDirectory(packageName)).some(
    entryName => entryName === 'android' || entryName.endsWith('.podspec'),
  );
}

const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
const nativePackages = Object.keys(dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);

for (const platform of PLATFORMS) {
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Autolinking for ${platform} misses ${unlinkedPackages.join(', ')}`,
    );
  }
  console.log(
    `${platform}: all ${nativePackages.length} native packages are autolinked`,
  );
}
