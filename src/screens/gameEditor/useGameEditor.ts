import { joiResolver } from '@hookform/resolvers/joi';
import { StackActions } from '@react-navigation/native';
import { useForm, useWatch, type SubmitErrorHandler, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { hasDraftChanges } from '@/domain/gameEditor/drafts';
import type { GameDraft, GameFormValues } from '@/domain/gameForm';
import { gameFormSchema } from '@/domain/gameFormSchema';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useJournalActions } from '@/hooks/useJournalActions';

import { usePhotoImport, type PhotoImport } from './usePhotoImport';
import { useStoredDraft } from './useStoredDraft';

interface GameEditor {
  form: UseFormReturn<GameFormValues>;
  photoImport: PhotoImport;
  isSaving: boolean;
  saveGame: () => void;
}

/** Owns the form and the two ways out of it: saving and discarding. */
export function useGameEditor(
  initialDraft: GameDraft,
  onInvalid: SubmitErrorHandler<GameFormValues>,
): GameEditor {
  const journalActions = useJournalActions();
  const { isRunning, runAction } = useAsyncAction();
  const form = useForm<GameFormValues>({
    defaultValues: initialDraft.values,
    resolver: joiResolver(gameFormSchema),
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: values => hasDraftChanges({ ...initialDraft, values }),
  });
  const storedDraft = useStoredDraft(form, initialDraft);
  const photoImport = usePhotoImport(form, storedDraft);
  const { isLeaving, leaveScreen } = useDiscardGuard({
    hasChanges: hasChanges || photoImport.isImporting,
    isSaving: isRunning,
    title: initialDraft.isNewGame ? 'Discard this game?' : undefined,
    onDiscard() {
      photoImport.stopImport();
      return storedDraft.closeDraft();
    },
  });

  async function saveValidGame(): Promise<void> {
    // The resolver's output has joi's conversions, such as null to undefined, so it is not used.
    const gameId = await journalActions.saveGame({ ...initialDraft, values: form.getValues() });
    await storedDraft.closeDraft();
    // Returns to the Recap that opened the editor, or else replaces the editor with a new one.
    leaveScreen(StackActions.popTo('Recap', { gameId }));
  }

  function saveGame(): void {
    Keyboard.dismiss();
    runAction('Couldn’t save the game', async () => {
      await photoImport.waitForImport();
      await form.handleSubmit(saveValidGame, onInvalid)();
    });
  }

  return { form, photoImport, isSaving: isRunning || isLeaving, saveGame };
}
