import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, disabledStyle, spacing } from '@/theme';

import type { Action } from './Action';
import { AppText } from './AppText';

export interface CardAction extends Required<Action> {
  isDestructive?: boolean;
}

interface CardActionsProps {
  /** What the card shows. A screen reader reads it after each action's label. */
  subject: string;
  actions: readonly CardAction[];
  isDisabled?: boolean;
}

/** The row of buttons at the bottom of an unpadded `Card`. */
export function CardActions({
  subject,
  actions,
  isDisabled = false,
}: CardActionsProps): ReactElement {
  return (
    <View style={[styles.row, isDisabled && disabledStyle]}>
      {actions.map(({ label, icon: Icon, onPress, isDestructive }) => {
        const color = isDestructive ? 'error' : 'primary';
        return (
          <Pressable
            key={label}
            role="button"
            aria-label={`${label} ${subject}`}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
            <Icon size={17} color={colors[color]} />
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderTopColor: colors.border },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
});
