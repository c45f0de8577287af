import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useConfirmation } from './useConfirmation';

interface DiscardGuardOptions {
  hasChanges: boolean;
  /** The user cannot leave while this is true. */
  isSaving: boolean;
  title?: string;
  /** Runs after the user confirms, before the screen closes. */
  onDiscard?: () => Promise<void>;
}

interface DiscardGuard {
  isLeaving: boolean;
  /** Dispatches `action` without asking, as after a save. */
  leaveScreen: (action: NavigationAction) => void;
}

/** Asks before a back gesture or button closes a form that has unsaved changes. */
export function useDiscardGuard({
  hasChanges,
  isSaving,
  title = 'Discard your changes?',
  onDiscard,
}: DiscardGuardOptions): DiscardGuard {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const isLeaving = exitAction !== null;

  usePreventRemove((hasChanges || isSaving) && !isLeaving, async ({ data }) => {
    if (isSaving) {
      return;
    }
    const isConfirmed = await confirmAction({
      title,
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) {
      await onDiscard?.();
      setExitAction(data.action);
    }
  });

  // The action is dispatched after the render that turns `usePreventRemove` off.
  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return { isLeaving, leaveScreen: setExitAction };
}
