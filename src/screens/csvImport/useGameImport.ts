import { useState } from 'react';

import type { ImportSummary } from '@/csv/importGames';
import type { ParsedCsv } from '@/csv/parseGamesCsv';
import type { ImportChoices, ImportPlan } from '@/csv/planImport';
import type { League } from '@/domain/records';
import { useLongTask, type LongTaskState } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';

export interface GameImport extends Omit<LongTaskState, 'runTask'> {
  choices: ImportChoices;
  /** Null until the user has accepted the preview. */
  plan: ImportPlan | null;
  summary: ImportSummary | null;
  isImporting: boolean;
  /** Whether the latest import of `plan` was cancelled or failed. */
  isInterrupted: boolean;
  planImport: (parsedCsv: ParsedCsv, collectionId: string | null) => Promise<void>;
  discardPlan: () => void;
  setSeasonStartMonth: (leagues: League[], month: number) => void;
  importGames: (parsedCsv: ParsedCsv) => Promise<void>;
}

export function useGameImport(): GameImport {
  const { csvActions, journalStore } = useStores();
  const { runTask, ...taskState } = useLongTask();
  const [choices, setChoices] = useState<ImportChoices>({
    collectionId: null,
    seasonStartMonths: new Map(),
  });
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const [hasImportStarted, setHasImportStarted] = useState(false);

  function planImport(parsedCsv: ParsedCsv, collectionId: string | null): Promise<void> {
    return runTask('The games couldn’t be checked', async task => {
      setHasImportStarted(false);
      setPlan(await csvActions.planImport(parsedCsv, { ...choices, collectionId }, task));
      setChoices(current => ({ ...current, collectionId }));
    });
  }

  function setSeasonStartMonth(leagues: League[], month: number): void {
    const seasonStartMonths = new Map(choices.seasonStartMonths);
    leagues.forEach(league => seasonStartMonths.set(league.name, month));
    setChoices({ ...choices, seasonStartMonths });
  }

  function importGames(parsedCsv: ParsedCsv): Promise<void> {
    return runTask('The import didn’t finish', async task => {
      setHasImportStarted(true);
      try {
        const { batchUpdates } = journalStore.getState();
        setSummary(await batchUpdates(() => csvActions.importGames(parsedCsv, choices, task)));
      } catch (error) {
        // The games that were stored are no longer new.
        setPlan(await csvActions.planImport(parsedCsv, choices));
        throw error;
      }
    });
  }

  return {
    ...taskState,
    choices,
    plan,
    summary,
    isImporting: hasImportStarted && taskState.isRunning,
    isInterrupted: hasImportStarted && !taskState.isRunning && !summary,
    planImport,
    discardPlan: () => setPlan(null),
    setSeasonStartMonth,
    importGames,
  };
}
