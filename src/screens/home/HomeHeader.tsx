import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/Section';
import type { HomeSections } from '@/domain/homeSections';
import { formatDaysUntil, formatYearsSince } from '@/domain/relativeDates';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { GameNoteSection } from './GameNoteSection';
import { HeroCard } from './HeroCard';

interface HomeHeaderProps {
  sections: HomeSections;
  onOpenGame: (gameId: string) => void;
}

/** Everything above the grid of earlier memories. */
export function HomeHeader({ sections, onOpenGame }: HomeHeaderProps): ReactElement {
  const today = useToday();

  return (
    <View style={styles.header}>
      {sections.latestGame && <HeroCard game={sections.latestGame} onPress={onOpenGame} />}
      <GameNoteSection
        title="Upcoming"
        tone="green"
        games={sections.upcomingGames}
        getCaption={game => formatDaysUntil(game.date, today)}
        onOpenGame={onOpenGame}
      />
      <GameNoteSection
        title="On this day"
        tone="yellow"
        games={sections.anniversaryGames}
        getCaption={game => formatYearsSince(game.date, today)}
        onOpenGame={onOpenGame}
      />
      {sections.earlierGames.length > 0 && <Section title="Earlier memories" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingHorizontal: spacing.sm, paddingTop: spacing.lg },
});
