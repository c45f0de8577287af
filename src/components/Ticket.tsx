import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/theme';

import { TicketPerforation } from './TicketPerforation';

interface TicketProps {
  children: ReactNode;
  /** The content below the perforation. */
  stub: ReactNode;
}

export function Ticket({ children, stub }: TicketProps): ReactElement {
  return (
    <View>
      <View style={[styles.panel, styles.top]}>{children}</View>
      <TicketPerforation />
      <View style={[styles.panel, styles.bottom]}>{stub}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.decoration,
    backgroundColor: colors.surface,
  },
  top: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  bottom: {
    paddingTop: spacing.xs,
    borderTopWidth: 0,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
});
