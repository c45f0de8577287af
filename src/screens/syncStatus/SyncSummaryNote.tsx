import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { SignInPrompt } from '@/components/signIn/SignInPrompt';
import { StickyNote } from '@/components/StickyNote';
import { SYNC_PHASES } from '@/components/syncPhases';
import { Tape } from '@/components/Tape';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { colors, spacing } from '@/theme';

export function SyncSummaryNote(): ReactElement {
  const { phase, queueText } = useSyncSummary();
  const { icon: Icon, title, explanation } = SYNC_PHASES[phase];

  if (phase === 'signedOut') {
    return <SignInPrompt title={queueText ?? title} message={explanation} />;
  }
  return (
    <StickyNote tone={phase === 'synced' ? 'green' : 'yellow'} tilt="left" style={styles.note}>
      <Tape />
      <Icon size={36} color={colors.text} />
      <AppText role="heading" aria-live="polite" variant="title">
        {title}
      </AppText>
      {queueText && <AppText variant="bodyStrong">{queueText}</AppText>}
      <AppText>{explanation}</AppText>
    </StickyNote>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});
