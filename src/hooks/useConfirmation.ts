import { useServices } from './useServices';

interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks before a destructive action and resolves to the user's answer. */
export function useConfirmation(): (request: ConfirmationRequest) => Promise<boolean> {
  const { dialogs } = useServices();
  return async ({ confirmLabel, cancelLabel = 'Cancel', ...text }) => {
    const actions = [{ value: 'confirm', label: confirmLabel, isDestructive: true }];
    return (await dialogs.showDialog({ ...text, actions, cancelLabel })) !== null;
  };
}
