import Armchair from 'lucide-react-native/icons/armchair';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { MissingGame } from '@/components/MissingGame';
import { SharePreview } from '@/components/SharePreview';
import { SwitchRow } from '@/components/SwitchRow';
import { getCoverPhoto, getGamePhotos } from '@/domain/photos';
import { useJournal } from '@/hooks/useJournal';
import type { StackScreenProps } from '@/navigation/routes';

import { PhotoChooser } from './PhotoChooser';
import { ShareCard } from './ShareCard';

export function ShareCardScreen({ route }: StackScreenProps<'ShareCard'>): ReactElement {
  const { gameId } = route.params;
  const journal = useJournal('games', 'photosByGameId');
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const [includesNotes, setIncludesNotes] = useState(false);
  const [includesSeat, setIncludesSeat] = useState(false);
  const game = journal.games.get(gameId);

  if (game?.deletedAt !== null) {
    return <MissingGame isDeleted={game !== undefined} />;
  }

  // A ticket photo shows the seat and often a barcode, so it is never offered.
  const photos = getGamePhotos(journal, gameId).filter(photo => !photo.isTicket);
  const selectedPhoto =
    photos.find(photo => photo.id === selectedPhotoId) ?? getCoverPhoto(journal, gameId);
  const hasPhotoChoice = photos.length > 1;
  const hasNotes = game.notes !== '';
  const hasSeat = game.seatLabel !== '';

  const controls = (hasPhotoChoice || hasNotes || hasSeat) && (
    <ListGroup>
      {hasPhotoChoice && (
        <PhotoChooser
          photos={photos}
          selectedPhotoId={selectedPhoto?.id}
          onSelect={setSelectedPhotoId}
        />
      )}
      {hasNotes && (
        <SwitchRow
          icon={NotebookText}
          title="Add notes"
          value={includesNotes}
          onValueChange={setIncludesNotes}
        />
      )}
      {hasSeat && (
        <SwitchRow
          icon={Armchair}
          title="Add seat"
          value={includesSeat}
          onValueChange={setIncludesSeat}
        />
      )}
    </ListGroup>
  );

  return (
    <SharePreview controls={controls}>
      <ShareCard
        game={game}
        photo={selectedPhoto}
        includesNotes={includesNotes}
        includesSeat={includesSeat}
      />
    </SharePreview>
  );
}
