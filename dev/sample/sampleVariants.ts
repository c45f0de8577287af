export interface SampleVariant {
  gameCount: number;
  /** Whether every name is extended to its maximum length. */
  hasLongNames: boolean;
}

const SAMPLE_VARIANTS = new Map<string, SampleVariant>([
  ['standard', { gameCount: 40, hasLongNames: false }],
  ['large', { gameCount: 1000, hasLongNames: false }],
  ['long-names', { gameCount: 40, hasLongNames: true }],
]);

export function getSampleVariant(sampleName: string): SampleVariant {
  const variant = SAMPLE_VARIANTS.get(sampleName);
  if (!variant) {
    const knownNames = [...SAMPLE_VARIANTS.keys()].join(', ');
    throw new RangeError(`Unknown sample "${sampleName}"; expected one of ${knownNames}`);
  }
  return variant;
}
