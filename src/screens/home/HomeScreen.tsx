import { useMemo, type ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { getHomeSections } from '@/domain/homeSections';
import { useJournal } from '@/hooks/useJournal';
import { useToday } from '@/hooks/useToday';

import { EmptyHome } from './EmptyHome';
import { MemoryList } from './MemoryList';

export function HomeScreen(): ReactElement {
  const { activeGames } = useJournal('activeGames');
  const today = useToday();
  const sections = useMemo(() => getHomeSections(activeGames, today), [activeGames, today]);

  return (
    <Screen title="Bleacherbook">
      {activeGames.length === 0 ? <EmptyHome /> : <MemoryList sections={sections} />}
    </Screen>
  );
}
