import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the standard output of `command`. Throws, with all of its output, if it fails. */
export function runCommand(command: string, args: string[]): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) {
    throw new Error(`${command} ${args.join(' ')} failed:\n${error ?? stdout + stderr}`);
  }
  return stdout;
}
