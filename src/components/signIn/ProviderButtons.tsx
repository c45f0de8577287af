import type { ReactElement } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useServices';

import { Button } from '../Button';

export function ProviderButtons(): ReactElement[] {
  const providers = useServices().cloud?.identityProviders ?? [];
  const { signIn } = useAccount();

  return providers.map(provider => {
    const { label, SignInButton } = provider;
    const onPress = (): Promise<void> => signIn(provider);
    return SignInButton ? (
      <SignInButton key={label} onPress={onPress} />
    ) : (
      <Button key={label} label={`Sign in with ${label}`} onPress={onPress} />
    );
  });
}
