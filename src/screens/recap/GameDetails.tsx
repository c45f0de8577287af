import BookOpen from 'lucide-react-native/icons/book-open';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { isMarkedAttended } from '@/domain/attendance';
import { formatAttribution } from '@/domain/attribution';
import { getRecord } from '@/domain/journal';
import type { Game } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useJournal } from '@/hooks/useJournal';
import { useJournalActions } from '@/hooks/useJournalActions';
import { useToday } from '@/hooks/useToday';

import { GameReminderRow } from '../settings/GameReminderRow';

/** The game's collection, who added it, the user's attendance and, before its date, the reminder. */
export function GameDetails({ game }: { game: Game }): ReactElement {
  const journal = useJournal('attendance', 'collections', 'participants', 'profile');
  const { setAttendance } = useJournalActions();
  const { runAction } = useAsyncAction();
  const today = useToday();
  const collection = getRecord(journal.collections, game.collectionId);

  return (
    <ListGroup>
      <SwitchRow
        icon={Ticket}
        title="I was there"
        subtitle="Counts in your stats and map"
        value={isMarkedAttended(journal, game)}
        onValueChange={isAttended =>
          runAction('Couldn’t save the change', () => setAttendance(game.id, isAttended))
        }
      />
      {game.date > today && <GameReminderRow />}
      <ListRow
        icon={collection.isShared ? Users : BookOpen}
        title={collection.name}
        subtitle={formatAttribution(journal, collection.id, game) ?? 'Private collection'}
      />
    </ListGroup>
  );
}
