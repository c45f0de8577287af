import type { IdentityCredential } from '@/domain/identity';
import type { IdentityProvider } from '@/platform/IdentityProvider';

/** The functions in dev/functions accept any identity token that starts with this prefix. */
export const TEST_TOKEN_PREFIX = 'test-identity:';

/** Each `name` is a separate account. */
export function createTestCredential(name: string): IdentityCredential {
  return { provider: 'google', identityToken: TEST_TOKEN_PREFIX + name };
}

export function createTestIdentityProvider(name: string, label = name): IdentityProvider {
  return { label, requestCredential: async () => createTestCredential(name) };
}

export const TEST_IDENTITY_PROVIDERS = ['owner', 'editor', 'viewer'].map(name =>
  createTestIdentityProvider(name, `test ${name}`),
);
