import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '@/hooks/useStores';

import type { StackParamList } from './routes';

/** Reopens the Game Editor if the app ended while it had a draft. */
export function useDraftRecovery(): void {
  const { draftActions } = useStores();
  const navigation = useNavigation();

  useEffect(() => {
    async function recoverDraft(): Promise<void> {
      const draft = await draftActions.readDraft();
      if (draft) {
        const params: StackParamList['GameEditor'] = {
          gameId: draft.isNewGame ? undefined : draft.gameId,
          recoveredDraft: draft,
        };
        navigation.dispatch(StackActions.push('GameEditor', params));
      }
    }
    // An unreadable draft stays in storage for the next launch.
    recoverDraft().catch(console.warn);
  }, [draftActions, navigation]);
}
