import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { canEditGame } from '@/domain/gameEditor/drafts';
import type { GameDraft } from '@/domain/gameForm';
import { useJournal } from '@/hooks/useJournal';

interface DraftNoticeProps {
  draft: GameDraft;
  isRecovered: boolean;
  /** A save that moves the game deletes the original, which needs no warning. */
  isSaving: boolean;
}

export function DraftNotice({
  draft,
  isRecovered,
  isSaving,
}: DraftNoticeProps): ReactElement | null {
  const journal = useJournal('games', 'collections', 'participants', 'profile');

  if (!draft.isNewGame && !isSaving && !canEditGame(journal, draft.gameId)) {
    return (
      <Notice
        tone="warning"
        title="You can no longer change this game"
        message="It was deleted, or your access changed. Saving keeps your version as a new game."
      />
    );
  }
  return isRecovered ? (
    <Notice message="The app closed before you saved. Here’s where you left off." />
  ) : null;
}
