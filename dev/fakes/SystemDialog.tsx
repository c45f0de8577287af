import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

interface SystemDialogProps {
  title: string;
  buttons: { label: string; isDestructive?: boolean; isDisabled?: boolean; onPress: () => void }[];
  children?: ReactNode;
}

/** Imitates a modal dialog of the operating system, so it does not use the app's theme. */
export function SystemDialog({ title, buttons, children }: SystemDialogProps): ReactElement {
  return (
    <Modal transparent>
      <View style={styles.backdrop}>
        <View role="alertdialog" testID="system-dialog" style={styles.dialog}>
          <View style={styles.content}>
            <Text role="heading" style={styles.title}>
              {title}
            </Text>
            {children}
          </View>
          {buttons.map(({ label, isDestructive, isDisabled, onPress }) => (
            <Pressable
              key={label}
              role="button"
              disabled={isDisabled}
              style={styles.button}
              onPress={onPress}>
              <Text
                style={[
                  styles.label,
                  isDestructive && styles.destructiveLabel,
                  isDisabled && styles.disabledLabel,
                ]}>
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0006' },
  dialog: { width: 280, borderRadius: 14, backgroundColor: '#F5F5F7' },
  content: { padding: 16, gap: 8 },
  title: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
  button: {
    minHeight: 44,
    padding: 8,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: '#D8D8DC',
  },
  label: { fontSize: 17, textAlign: 'center', color: '#0062CC' },
  destructiveLabel: { color: '#D70015' },
  disabledLabel: { color: '#8E8E93' },
});
