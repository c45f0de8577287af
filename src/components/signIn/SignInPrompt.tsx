import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/assets/illustrations';
import { useAccount } from '@/hooks/useAccount';
import { spacing } from '@/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Illustration } from '../Illustration';
import { Notice } from '../Notice';
import { ProgressPanel } from '../ProgressPanel';
import { OtherAccountCard } from './OtherAccountCard';
import { ProviderButtons } from './ProviderButtons';

interface SignInPromptProps {
  title: string;
  message: string;
  /** For a prompt that is a screen's only content. */
  illustration?: IllustrationName;
}

/** Every step of a sign-in. Render it while the user is not signed in. */
export function SignInPrompt({ title, message, illustration }: SignInPromptProps): ReactElement {
  const { status, errorMessage, cancelSignIn } = useAccount();
  const align = illustration ? 'center' : 'auto';

  if (status === 'signingIn') {
    return <ProgressPanel title="Signing in" progress={null} onCancel={cancelSignIn} />;
  }
  if (status === 'otherAccount') {
    return <OtherAccountCard />;
  }
  return (
    <Card>
      <View style={[styles.introduction, illustration && styles.centered]}>
        {illustration && <Illustration name={illustration} />}
        <AppText role="heading" variant={illustration ? 'title' : 'bodyStrong'} align={align}>
          {title}
        </AppText>
        <AppText variant={illustration ? 'body' : 'caption'} color="textSecondary" align={align}>
          {message}
        </AppText>
      </View>
      {errorMessage && <Notice tone="error" title="Couldn’t sign in" message={errorMessage} />}
      <ProviderButtons />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
  centered: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
});
