import { useLayoutEffect, type ReactElement } from 'react';

import { GameScoreCard } from '@/components/GameScoreCard';
import { MissingGame } from '@/components/MissingGame';
import { ScrollScreen } from '@/components/ScrollScreen';
import { getGamePhotos } from '@/domain/photos';
import { canDeleteRecord, canEditGames } from '@/domain/roles';
import { useJournal } from '@/hooks/useJournal';
import type { StackScreenProps } from '@/navigation/routes';

import { CoverCard } from './CoverCard';
import { DeleteGameButton } from './DeleteGameButton';
import { GameDetails } from './GameDetails';
import { MilestonesCard } from './MilestonesCard';
import { NotesCard } from './NotesCard';
import { PhotoCarousel } from './PhotoCarousel';
import { RecapHeaderActions } from './RecapHeaderActions';
import { TicketSection } from './TicketSection';

export function RecapScreen({ navigation, route }: StackScreenProps<'Recap'>): ReactElement {
  const { gameId } = route.params;
  const journal = useJournal('games', 'photosByGameId', 'collections', 'participants', 'profile');
  const game = journal.games.get(gameId);

  useLayoutEffect(() => {
    const renderHeaderActions = (): ReactElement => <RecapHeaderActions gameId={gameId} />;
    navigation.setOptions({ headerRight: renderHeaderActions });
  }, [gameId, navigation]);

  if (game?.deletedAt !== null) {
    return <MissingGame isDeleted={game !== undefined} />;
  }

  const gamePhotos = getGamePhotos(journal, gameId);
  const photos = gamePhotos.filter(photo => !photo.isTicket);
  const tickets = gamePhotos.filter(photo => photo.isTicket);
  const openEditor = (): void => navigation.navigate('GameEditor', { gameId });

  return (
    <ScrollScreen>
      {photos.length > 0 ? (
        <PhotoCarousel photos={photos} collectionId={game.collectionId} />
      ) : (
        <CoverCard
          game={game}
          onAddPhotos={canEditGames(journal, game.collectionId) ? openEditor : undefined}
        />
      )}
      <GameScoreCard game={game} includesSeat />
      {game.notes !== '' && <NotesCard notes={game.notes} />}
      <MilestonesCard game={game} />
      {tickets.length > 0 && <TicketSection tickets={tickets} />}
      <GameDetails game={game} />
      {canDeleteRecord(journal, game.collectionId, game) && <DeleteGameButton game={game} />}
    </ScrollScreen>
  );
}
