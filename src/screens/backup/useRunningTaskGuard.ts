import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmation } from '@/hooks/useConfirmation';

/** Asks before a back gesture or button closes the screen, which would cancel its running task. */
export function useRunningTaskGuard(isRunning: boolean, title: string): void {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();

  usePreventRemove(isRunning, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title,
      message: 'It can’t finish once you leave this screen.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
