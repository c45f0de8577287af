/** An object as parsed from JSON, before validation. */
export type RawRecord = Record<string, unknown>;

export function isRawRecord(value: unknown): value is RawRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** `JSON.parse` keeps `__proto__` as a field, which joi's `Object.assign` would make a prototype. */
export function removePrototypeField(value: unknown): void {
  if (isRawRecord(value)) {
    Reflect.deleteProperty(value, '__proto__');
  }
}
