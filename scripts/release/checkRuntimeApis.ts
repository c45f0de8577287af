import { originalPositionFor, TraceMap } from '@jridgewell/trace-mapping';
import { version as installedHermesVersion } from 'hermes-compiler/package.json';
import { readFileSync } from 'node:fs';

import { getPackageName, type Bundle } from './bundles';
import { findMissingApis } from './findMissingApis';
import { REVIEWED_REFERENCES } from './reviewedReferences';
import { HERMES_VERSION } from './runtimeApis';

/** Accepts a missing API only in a source file that tests for it with `typeof`, or after review. */
export function checkRuntimeApis({ path }: Bundle): string[] {
  if (installedHermesVersion !== HERMES_VERSION) {
    return [`runtimeApis.ts describes Hermes ${HERMES_VERSION}, not ${installedHermesVersion}`];
  }
  const sourceMap = new TraceMap(readFileSync(`${path}.map`, 'utf8'));
  const problems = new Set<string>();
  const acceptedProblems = new Set<string>();
  for (const reference of findMissingApis(readFileSync(path, 'utf8'))) {
    const sourcePath = originalPositionFor(sourceMap, reference).source ?? path;
    const reviewedNames = REVIEWED_REFERENCES[getPackageName(sourcePath) ?? ''] ?? [];
    const isAccepted = reference.isFeatureTest || reviewedNames.includes(reference.apiName);
    (isAccepted ? acceptedProblems : problems).add(
      `${sourcePath} uses ${reference.apiName}, which the phone lacks`,
    );
  }
  return [...problems].filter(problem => !acceptedProblems.has(problem));
}
