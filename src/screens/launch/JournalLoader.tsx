import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { fontSources } from '@/assets/fonts';
import { useStores } from '@/hooks/useStores';

import { LoadErrorScreen } from './LoadErrorScreen';
import { LoadingScreen } from './LoadingScreen';

/** Renders `children` once the journal and fonts have loaded, and runs the background tasks. */
export function JournalLoader({ children }: { children: ReactElement }): ReactElement {
  const { journalStore, startBackgroundTasks } = useStores();
  const isLoaded = useStore(journalStore, state => state.isLoaded);
  const loadErrorMessage = useStore(journalStore, state => state.loadErrorMessage);
  const loadJournal = useStore(journalStore, state => state.loadJournal);
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  useEffect(() => {
    loadJournal();
  }, [loadJournal]);

  useEffect(
    () => (isLoaded ? startBackgroundTasks() : undefined),
    [isLoaded, startBackgroundTasks],
  );

  if (!areFontsLoaded && !fontError) {
    return <LoadingScreen />;
  }
  if (loadErrorMessage !== null) {
    return <LoadErrorScreen message={loadErrorMessage} onRetry={loadJournal} />;
  }
  return isLoaded ? children : <LoadingScreen />;
}
