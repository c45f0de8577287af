import { useCallback, useRef, useState } from 'react';

import { describeError } from '@/domain/errors';

import { useServices } from './useServices';

interface AsyncAction {
  isRunning: boolean;
  /**
   * Runs `action`, unless an earlier one is still running. If it rejects, a dialog headed
   * `failureTitle` names the cause.
   */
  runAction: (failureTitle: string, action: () => Promise<unknown>) => Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const { dialogs } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the render that sets `isRunning`.
  const isRunningRef = useRef(false);

  const runAction = useCallback<AsyncAction['runAction']>(
    async (failureTitle, action) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await action();
      } catch (error) {
        const message = describeError(error);
        dialogs.showDialog({ title: failureTitle, message, actions: [], cancelLabel: 'OK' });
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [dialogs],
  );

  return { isRunning, runAction };
}
