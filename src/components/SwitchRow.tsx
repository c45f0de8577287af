import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { colors, spacing } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row toggles the switch, which alone is under the minimum touch size. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={isDisabled ? undefined : () => onValueChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onValueChange}
            disabled={isDisabled}
            trackColor={{ false: colors.borderStrong, true: colors.primary }}
            ios_backgroundColor={colors.borderStrong}
            thumbColor={colors.onPrimary}
            style={styles.switch}
          />
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  switch: { marginRight: spacing.sm },
});
