import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import type { GameFilter } from '@/domain/filterGames';
import type { Stats } from '@/domain/stats/calculateStats';
import { tallyGames } from '@/domain/stats/tallyGames';
import { useJournal } from '@/hooks/useJournal';

import { RankingSheet } from './RankingSheet';
import { RecordCarousel } from './RecordCarousel';

interface RecordSectionProps {
  stats: Stats;
  onOpenHistory: (filter: GameFilter) => void;
}

/** The favourite teams' records, after that of the team which the user last looked up. */
export function RecordSection({ stats, onOpenHistory }: RecordSectionProps): ReactElement {
  const navigation = useNavigation();
  const { teams } = useJournal('teams');
  const [selectedTeamId, setSelectedTeamId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { games, favoriteTeamStats, rankings } = stats;
  const selectedTeam = selectedTeamId === null ? undefined : teams.get(selectedTeamId);
  const selectedTeamStats = useMemo(
    () => (selectedTeam ? tallyGames(games, [selectedTeam]).teamStats : []),
    [games, selectedTeam],
  );
  const items = [
    ...selectedTeamStats,
    ...favoriteTeamStats.filter(({ team }) => team.id !== selectedTeamId),
  ];

  return (
    <Section
      title="Team records"
      action={{ label: 'Any team', onPress: () => setIsSheetOpen(true) }}>
      {items.length > 0 && (
        <RecordCarousel key={selectedTeamId} items={items} onOpenHistory={onOpenHistory} />
      )}
      {favoriteTeamStats.length === 0 && (
        <Notice
          title="Who do you follow?"
          message="Star a team to keep its wins, draws and losses here."
          action={{ label: 'Choose favourites', onPress: () => navigation.navigate('Favorites') }}
        />
      )}
      {isSheetOpen && (
        <RankingSheet
          title="See a team’s record"
          kind="team"
          counts={rankings.team.counts}
          onSelect={setSelectedTeamId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
