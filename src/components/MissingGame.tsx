import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RETENTION_DAY_COUNT } from '@/domain/deletion';

import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

const DELETED_TEXT = {
  title: 'This game was deleted',
  message: `For ${RETENTION_DAY_COUNT} days it can be restored from Recently Deleted, on the phone that deleted it.`,
};
const UNKNOWN_TEXT = {
  title: 'This game isn’t on this phone',
  message:
    'If someone has just added it, it will appear here as soon as it syncs. Otherwise it has been removed.',
};

/** Replaces a game's screen when the game is deleted or is not in the journal. */
export function MissingGame({ isDeleted }: { isDeleted: boolean }): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollScreen>
      <EmptyState
        illustration="ticket"
        {...(isDeleted ? DELETED_TEXT : UNKNOWN_TEXT)}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}
