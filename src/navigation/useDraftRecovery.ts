import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '@/hooks/useStores';

import type { StackParamList } from './routes';

/** Reopens each Game Editor that had a draft when the app ended. */
export function useDraftRecovery(): void {
  const { draftActions } = useStores();
  const navigation = useNavigation();

  useEffect(() => {
    async function recoverDrafts(): Promise<void> {
      for (const draft of await draftActions.readDrafts()) {
        const params: StackParamList['GameEditor'] = {
          gameId: draft.isNewGame ? undefined : draft.gameId,
          recoveredDraft: draft,
        };
        navigation.dispatch(StackActions.push('GameEditor', params));
      }
    }
    // Unreadable drafts stay in storage for the next launch.
    recoverDrafts().catch(console.warn);
  }, [draftActions, navigation]);
}
