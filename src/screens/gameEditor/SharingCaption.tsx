import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, spacing } from '@/theme';

import { useCollectionChoices } from './useCollectionChoices';

/** Says, beside Save, that other people will see the game. */
export function SharingCaption(): ReactElement | null {
  const { selectedChoice } = useCollectionChoices();

  return selectedChoice.isShared ? (
    <View style={styles.row}>
      <Users size={18} color={colors.primary} />
      <AppText variant="caption" numberOfLines={3} style={styles.text}>
        Shared, with its notes and photos, with everyone in “{selectedChoice.name}”.
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
