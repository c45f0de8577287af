import { loadProjectEnv } from '@expo/env';
import { mkdirSync, rmSync } from 'node:fs';

import { checkAutolinking, listLinkedPackages } from './autolinking';
import {
  buildAppBundle,
  buildFunctionsBundle,
  checkNoDevSources,
  listBundledPackages,
  OUTPUT_DIRECTORY,
  type PhonePlatform,
} from './bundles';
import { checkConfiguration } from './checkConfiguration';
import { checkAndroidPermissions, checkIosPermissions } from './checkPermissions';
import { checkRuntimeApis } from './checkRuntimeApis';
import { runCommand } from './runCommand';

function reportResult(checkName: string, problems: string[] = []): void {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}

function checkPlatform(platform: PhonePlatform): void {
  const bundle = buildAppBundle(platform);
  const bundledPackages = listBundledPackages(bundle);
  const linkedPackages = listLinkedPackages(platform);
  reportResult(`${platform}: ${bundle.sourcePaths.length} modules compile to Hermes bytecode`);
  reportResult(`${platform}: no development code`, checkNoDevSources(bundle));
  reportResult(`${platform}: runtime APIs`, checkRuntimeApis(bundle));
  reportResult(
    `${platform}: autolinking`,
    checkAutolinking(platform, bundledPackages, linkedPackages),
  );
  reportResult(
    `${platform}: permissions`,
    platform === 'ios'
      ? checkIosPermissions(bundledPackages)
      : checkAndroidPermissions(bundledPackages, linkedPackages),
  );
  runCommand('react-native', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen`,
  ]);
  reportResult(`${platform}: codegen`);
}

function main(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  loadProjectEnv(process.cwd(), { mode: 'production', silent: true });

  reportResult('configuration', checkConfiguration(process.env));
  checkPlatform('ios');
  checkPlatform('android');
  reportResult('functions: no development code', checkNoDevSources(buildFunctionsBundle()));
}

main();
