import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import type { Action } from './Action';
import { AppText } from './AppText';
import { Button } from './Button';

interface SectionProps {
  title: string;
  action?: Action;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
      {children}
      {footnote ? (
        <AppText variant="caption" color="textSecondary">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { paddingHorizontal: 0 },
});
