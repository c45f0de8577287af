import { v4 as uuidV4, v5 as uuidV5 } from 'uuid';

/** Stored ids derive from this namespace, so it must not change. */
const ID_NAMESPACE = '5b0c7e1e-8f43-4c8a-9a57-3d6f2b91c4e0';

export function createRandomId(): string {
  return uuidV4();
}

/** Returns the same UUID for the same `parts` on every device. */
export function deriveId(...parts: string[]): string {
  return uuidV5(JSON.stringify(parts), ID_NAMESPACE);
}
