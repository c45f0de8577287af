import { readFileSync } from 'node:fs';
import { posix } from 'node:path';

import { runCommand } from './runCommand';

export type PhonePlatform = 'ios' | 'android';

export interface Bundle {
  path: string;
  /** The bundled files, relative to the repository root. */
  sourcePaths: string[];
}

export const OUTPUT_DIRECTORY = 'build/release';

const HERMESC_HOST = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_HOST}/hermesc`;

/** Runs the two steps with which Xcode and Gradle produce a release build's bytecode. */
export function buildAppBundle(platform: PhonePlatform): Bundle {
  const path = `${OUTPUT_DIRECTORY}/${platform}.js`;
  runCommand('expo', [
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  ]);
  runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', `${path}.hbc`, path]);
  return readBundle(path, '.');
}

export function buildFunctionsBundle(): Bundle {
  runCommand('npm', ['run', 'build', '--workspace=functions']);
  return readBundle('functions/lib/index.js', 'functions/lib');
}

function readBundle(path: string, sourceRoot: string): Bundle {
  const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8')) as { sources: string[] };
  return { path, sourcePaths: sources.map(source => posix.join(sourceRoot, source)) };
}

/** Returns the npm package that contains `sourcePath`, or undefined for this project's own file. */
export function getPackageName(sourcePath: string): string | undefined {
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1];
}

export function listBundledPackages({ sourcePaths }: Bundle): Set<string> {
  return new Set(sourcePaths.flatMap(path => getPackageName(path) ?? []));
}

export function checkNoDevSources({ sourcePaths }: Bundle): string[] {
  return sourcePaths
    .filter(path => /^(dev|__tests__|benchmarks)\//.test(path))
    .map(path => `${path} is development code`);
}
