import { existsSync } from 'node:fs';

import type { PhonePlatform } from './bundles';
import { runCommand } from './runCommand';

function queryAutolinking<Result>(command: string, platform: PhonePlatform): Result {
  return JSON.parse(
    runCommand('expo-modules-autolinking', [command, '--json', '--platform', platform]),
  );
}

/** Returns the packages whose native code CocoaPods or Gradle compiles into the app. */
export function listLinkedPackages(platform: PhonePlatform): Set<string> {
  const { dependencies } = queryAutolinking<{ dependencies: object }>(
    'react-native-config',
    platform,
  );
  const { modules } = queryAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  return new Set([...Object.keys(dependencies), ...modules.map(module => module.packageName)]);
}

export function checkAutolinking(
  platform: PhonePlatform,
  bundledPackages: Set<string>,
  linkedPackages: Set<string>,
): string[] {
  const { duplicates } = queryAutolinking<{ duplicates: { name: string }[] }>('verify', platform);
  return [
    ...duplicates.map(({ name }) => `${name} is installed in more than one version`),
    ...[...bundledPackages]
      .filter(name => hasNativeCode(name, platform) && !linkedPackages.has(name))
      .map(name => `${name} is bundled, but its native code is not linked`),
  ];
}

function hasNativeCode(packageName: string, platform: PhonePlatform): boolean {
  return existsSync(`node_modules/${packageName}/${platform}`);
}
