import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { createDraft } from '@/domain/gameEditor/drafts';
import { useStores } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

import { GameForm } from './GameForm';

export function GameEditorScreen({
  navigation,
  route,
}: StackScreenProps<'GameEditor'>): ReactElement {
  const { recoveredDraft, ...request } = route.params ?? {};
  const { journalStore } = useStores();
  // The journal is read once, so a change that syncs while the editor is open never resets the form.
  const [initialDraft] = useState(() => {
    const { journal, today } = journalStore.getState();
    return recoveredDraft ?? createDraft(journal, request, today);
  });

  if (initialDraft === null) {
    return (
      <ScrollScreen>
        <EmptyState
          illustration="ticket"
          title="You can’t edit this game"
          message="It has been deleted, or you can only view its collection."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }
  return <GameForm initialDraft={initialDraft} isRecovered={recoveredDraft !== undefined} />;
}
