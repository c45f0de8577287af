import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListRowProps } from '@/components/ListRow';
import { PermissionNotice } from '@/components/PermissionNotice';
import { SwitchRow } from '@/components/SwitchRow';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { spacing } from '@/theme';

interface NotificationSwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  /** Stores the setting, or resolves to false if the notification permission is denied. */
  onValueChange: (isOn: boolean) => Promise<boolean>;
}

/** A switch that reverts, with a hint, when notifications are not allowed. */
export function NotificationSwitchRow({
  value,
  onValueChange,
  ...rowProps
}: NotificationSwitchRowProps): ReactElement {
  const { isRunning, runAction } = useAsyncAction();
  const [requestedValue, setRequestedValue] = useState(value);
  const [isDenied, setIsDenied] = useState(false);

  function changeValue(isOn: boolean): void {
    runAction('Couldn’t change the setting', async () => {
      setRequestedValue(isOn);
      setIsDenied(!(await onValueChange(isOn)));
    });
  }

  return (
    <>
      <SwitchRow
        {...rowProps}
        value={isRunning ? requestedValue : value}
        onValueChange={changeValue}
      />
      {isDenied && (
        <View style={styles.notice}>
          <PermissionNotice message="Notifications are turned off for Bleacherbook. Allow them in Settings, then try again." />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, paddingTop: 0 },
});
