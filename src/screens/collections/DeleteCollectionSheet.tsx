import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OptionRow } from '@/components/OptionRow';
import { ProgressPanel } from '@/components/ProgressPanel';
import { Sheet } from '@/components/Sheet';
import { toCollectionOption } from '@/components/collectionOptions';
import { listCollectionChoices } from '@/domain/collectionChoices';
import type { CollectionSummary } from '@/domain/collectionSummaries';
import { RETENTION_DAY_COUNT } from '@/domain/deletion';
import { formatCount } from '@/domain/text';
import { useJournal } from '@/hooks/useJournal';
import { useLongTask } from '@/hooks/useLongTask';
import { useStores } from '@/hooks/useStores';
import { spacing } from '@/theme';

interface DeleteCollectionSheetProps {
  summary: CollectionSummary;
  onClose: () => void;
}

const DELETE_GAMES_OPTION = {
  label: 'Move to Recently Deleted',
  description: `Gone for good after ${RETENTION_DAY_COUNT} days`,
  icon: Trash,
};

/** A successful deletion closes the sheet by unmounting the collection's card. */
export function DeleteCollectionSheet({
  summary: { collection, gameCount, photoCount },
  onClose,
}: DeleteCollectionSheetProps): ReactElement {
  const journal = useJournal('collections', 'participants', 'profile');
  const { collectionActions } = useStores();
  const { isRunning, progress, failure, runTask } = useLongTask();
  const targets = listCollectionChoices(journal).filter(({ id }) => id !== collection.id);
  // A shared collection is never preselected, since other people would see the games.
  const [target, setTarget] = useState(() => targets.find(({ isShared }) => !isShared));

  function deleteCollection(): void {
    runTask('Couldn’t delete the collection', task =>
      target && gameCount > 0
        ? collectionActions.mergeCollection(collection.id, target.id, task)
        : collectionActions.deleteCollection(collection.id),
    );
  }

  const footer = isRunning ? (
    <ProgressPanel title="Deleting the collection" progress={progress} />
  ) : (
    <>
      {failure && <Notice tone="error" {...failure} />}
      <Button variant="destructive" label="Delete collection" onPress={deleteCollection} />
    </>
  );

  return (
    <Sheet title={`Delete “${collection.name}”?`} onClose={onClose} footer={footer}>
      {collection.isShared && (
        <Notice
          tone="warning"
          message="Everyone you share it with loses it too, including the games they added."
        />
      )}
      <AppText>
        {gameCount === 0
          ? 'It has no games.'
          : `It has ${formatCount(gameCount, 'game')} and ${formatCount(photoCount, 'photo')}. Where should they go?`}
      </AppText>
      {gameCount > 0 && (
        <View role="radiogroup" aria-label="Where the games go" style={styles.options}>
          {targets.map(choice => (
            <OptionRow
              key={choice.id ?? 'default'}
              option={{ ...toCollectionOption(choice), label: `Move to ${choice.name}` }}
              isSelected={choice.id === target?.id}
              onPress={() => setTarget(choice)}
            />
          ))}
          <OptionRow
            option={DELETE_GAMES_OPTION}
            isSelected={target === undefined}
            onPress={() => setTarget(undefined)}
          />
        </View>
      )}
      {gameCount > 0 && targets.length === 0 && (
        <Notice message="To keep the games, create another collection first." />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.sm },
});
