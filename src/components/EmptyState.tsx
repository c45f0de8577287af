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
  secondaryAction?: Action;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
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
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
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
