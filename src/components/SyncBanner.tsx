import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useJournal } from '@/hooks/useJournal';
import { useServices } from '@/hooks/useServices';
import { useSyncState } from '@/hooks/useSyncState';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { colors, MIN_TOUCH_SIZE, pressedStyle, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { SYNC_PHASES } from './syncPhases';

/** The banner does not scroll, so it stays short at any text size. */
const MAX_LINE_COUNT = 2;

/**
 * Shows the latest notice and the count of unsent changes, or that an empty journal is still
 * downloading. It opens the Sync screen, which has the full text.
 */
export function SyncBanner(): ReactElement | null {
  const { cloud } = useServices();
  const { activeGames } = useJournal('activeGames');
  const notice = useSyncState(state => state.notices.at(-1));
  const { phase, queueText } = useSyncSummary();
  const navigation = useNavigation();
  const isAwaitingGames = phase === 'connecting' && activeGames.length === 0;
  const statusText = isAwaitingGames ? 'Looking for your games' : queueText;
  const messages = [notice?.message, statusText].filter(Boolean);
  const Icon = notice ? TriangleAlert : SYNC_PHASES[phase].icon;

  if (cloud === null || messages.length === 0) {
    return null;
  }
  return (
    <Pressable
      role="button"
      aria-label={messages.join(' ')}
      onPress={() => navigation.navigate('SyncStatus')}
      style={({ pressed }) => [
        styles.banner,
        notice && styles.notice,
        phase === 'failed' && styles.failed,
        pressed && pressedStyle,
      ]}>
      <Icon size={20} color={colors.text} />
      <View style={styles.text}>
        {messages.map(message => (
          <AppText key={message} variant="label" numberOfLines={MAX_LINE_COUNT / messages.length}>
            {message}
          </AppText>
        ))}
      </View>
      <ChevronRight size={18} color={colors.text} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.primaryContainer,
  },
  notice: { backgroundColor: colors.highlight },
  failed: { backgroundColor: colors.errorContainer },
  text: { flex: 1 },
});
