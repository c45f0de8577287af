import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { hasDraftChanges } from '@/domain/gameEditor/drafts';
import type { GameDraft, GameFormValues } from '@/domain/gameForm';
import { useStores } from '@/hooks/useStores';

export interface StoredDraft {
  /** Runs `task` once the draft is in storage, even if it has no changes. */
  runWithStoredDraft: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Stops storing the draft, and removes it with the files that no photo record names. */
  closeDraft: () => Promise<void>;
}

/**
 * Keeps the form's unsaved values in storage. A failure only logs: the form still holds the values,
 * and files that are left behind are removed at a later launch.
 */
export function useStoredDraft(
  { getValues, subscribe }: UseFormReturn<GameFormValues>,
  initialDraft: GameDraft,
): StoredDraft {
  const { draftActions } = useStores();
  const isClosedRef = useRef(false);

  const updateStoredDraft = useCallback(() => {
    if (isClosedRef.current) {
      return;
    }
    const draft = { ...initialDraft, values: getValues() };
    const update = hasDraftChanges(draft)
      ? draftActions.writeDraft(draft)
      : draftActions.removeDraft(draft.id);
    update.catch(console.warn);
  }, [draftActions, getValues, initialDraft]);

  useEffect(() => {
    updateStoredDraft();
    return subscribe({ formState: { values: true }, callback: updateStoredDraft });
  }, [subscribe, updateStoredDraft]);

  return {
    async runWithStoredDraft(task) {
      await draftActions.writeDraft({ ...initialDraft, values: getValues() });
      return task().finally(updateStoredDraft);
    },
    async closeDraft() {
      isClosedRef.current = true;
      await draftActions
        .removeDraft(initialDraft.id)
        .then(() => draftActions.removeUnsavedFiles(initialDraft.gameId, getValues('photos')))
        .catch(console.warn);
    },
  };
}
