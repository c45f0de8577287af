import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationName } from '@/assets/illustrations';
import { spacing } from '@/theme';

import type { Action } from './Action';
import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: Action;
  /** Shown under `action`. */
  secondaryActions?: readonly Action[];
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryActions = [],
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryActions.map(secondaryAction => (
            <Button key={secondaryAction.label} variant="text" {...secondaryAction} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 340,
    padding: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.xs, marginTop: spacing.md },
});
