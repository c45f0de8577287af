import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useServices } from '@/hooks/useServices';
import { colors, MIN_TOUCH_SIZE, pressedStyle } from '@/theme';

interface DragHandleProps {
  name: string;
  index: number;
  count: number;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const DRAG_DELAY_MS = 150;

/** Holding it starts a drag. A tap or an accessibility action moves the row by one position. */
export function DragHandle({ name, index, count, onMove }: DragHandleProps): ReactElement {
  const { dialogs } = useServices();
  const startDrag = useReorderableDrag();
  const moves = [
    { value: 'moveUp', label: 'Move up', toIndex: index - 1 },
    { value: 'moveDown', label: 'Move down', toIndex: index + 1 },
  ].filter(({ toIndex }) => toIndex >= 0 && toIndex < count);

  function applyMove(actionName: string | null): void {
    const move = moves.find(({ value }) => value === actionName);
    if (move) {
      onMove(index, move.toIndex);
    }
  }

  async function chooseMove(): Promise<void> {
    const message = 'You can also hold the handle and drag.';
    applyMove(
      await dialogs.showDialog({ title: name, message, actions: moves, cancelLabel: 'Cancel' }),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={`Reorder ${name}, ${index + 1} of ${count}`}
      accessibilityActions={moves.map(({ value, label }) => ({ name: value, label }))}
      onAccessibilityAction={event => applyMove(event.nativeEvent.actionName)}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={startDrag}
      onPress={chooseMove}
      style={({ pressed }) => [styles.handle, pressed && pressedStyle]}>
      <GripVertical size={22} color={colors.textSecondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
