import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'zustand';

import type { FakeDialogs } from './FakeDialogs';
import { SystemDialog } from './SystemDialog';

/** Displays the oldest open dialog of `dialogs`. Render it beside `App`. */
export function FakeDialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const dialog = useStore(dialogs.openDialogs, openDialogs => openDialogs.at(0));
  if (!dialog) {
    return null;
  }

  const { title, message, actions, cancelLabel } = dialog.request;
  const buttons = [...actions, { label: cancelLabel }].map(button => ({
    ...button,
    onPress: () => dialog.pressButton(button.label),
  }));
  return (
    <SystemDialog title={title} buttons={buttons}>
      {message ? (
        <Text selectable style={styles.message}>
          {message}
        </Text>
      ) : null}
    </SystemDialog>
  );
}

const styles = StyleSheet.create({
  message: { fontSize: 13, textAlign: 'center' },
});
