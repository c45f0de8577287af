import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radius, spacing } from '@/theme';

import type { Action } from './Action';
import { AppText } from './AppText';
import { Button } from './Button';

const TONES = {
  info: { Icon: Info, iconColor: colors.primary, backgroundColor: colors.primaryContainer },
  warning: { Icon: TriangleAlert, iconColor: colors.text, backgroundColor: colors.highlight },
  error: { Icon: CircleAlert, iconColor: colors.error, backgroundColor: colors.errorContainer },
};

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({ tone = 'info', title, message, action }: NoticeProps): ReactElement {
  const { Icon, iconColor, backgroundColor } = TONES[tone];
  const isAlert = tone !== 'info';

  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View style={[styles.notice, action && styles.withAction, { backgroundColor }]}>
      <Icon size={20} color={iconColor} />
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? <AppText variant="bodyStrong">{title}</AppText> : null}
          <AppText variant="caption">{message}</AppText>
        </View>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radius.md },
  withAction: { paddingBottom: 0 },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
