import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { OptionRow } from '@/components/OptionRow';
import type { InvitedRole } from '@/domain/cloud/invitations';
import type { Role } from '@/domain/records';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@/domain/sharing/sharingText';
import { spacing } from '@/theme';

const ROLE_OPTIONS = [
  { role: 'viewer', icon: Eye },
  { role: 'editor', icon: Pencil },
] as const;

interface RolePickerProps {
  value: Role;
  onChange: (role: InvitedRole) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="label">Their role</AppText>
      <View role="radiogroup" aria-label="Their role" style={styles.group}>
        {ROLE_OPTIONS.map(({ role, icon }) => (
          <OptionRow
            key={role}
            option={{ label: ROLE_LABELS[role], description: ROLE_DESCRIPTIONS[role], icon }}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  // Cancels the margin of `OptionRow`.
  group: { marginHorizontal: -spacing.sm },
});
