import type { Option } from '@/components/OptionSheet';
import { filterGames } from '@/domain/filterGames';
import { listSeasons } from '@/domain/seasons';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';

/** Returns a function that lists the seasons with an attended game, for a sheet to call when open. */
export function useSeasonOptions(collectionId: string | undefined): () => Option<string>[] {
  const journal = useJournal('activeGames', 'attendance', 'leagues', 'profile');
  const today = useToday();

  return () => {
    const games = filterGames(journal, { collectionId, isAttendedOnly: true }, today);
    return listSeasons(journal.leagues, games).map(season => ({ value: season, label: season }));
  };
}
