import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { GameDraft } from '@/domain/gameForm';
import { spacing } from '@/theme';

import { CollectionField } from './CollectionField';
import { DraftNotice } from './DraftNotice';
import { GameTicket } from './GameTicket';
import { ImportProgress } from './ImportProgress';
import { NotesField } from './NotesField';
import { OPTIONAL_FIELD_NAMES, OptionalFields } from './OptionalFields';
import { PhotosField } from './PhotosField';
import { SharingCaption } from './SharingCaption';
import { useErrorScrolling } from './useErrorScrolling';
import { useGameEditor } from './useGameEditor';

interface GameFormProps {
  initialDraft: GameDraft;
  isRecovered: boolean;
}

export function GameForm({ initialDraft, isRecovered }: GameFormProps): ReactElement {
  const { gameId } = initialDraft;
  const { scrollRef, trackSection, scrollToFirstError } = useErrorScrolling();
  const { form, photoImport, isSaving, saveGame } = useGameEditor(initialDraft, scrollToFirstError);

  const footer = (
    <>
      <ImportProgress photoImport={photoImport} />
      <SharingCaption />
      <Button label="Save game" isBusy={isSaving} onPress={saveGame} />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen scrollRef={scrollRef} footer={footer}>
        <View style={[styles.form, isSaving && styles.locked]}>
          <DraftNotice draft={initialDraft} isRecovered={isRecovered} isSaving={isSaving} />
          <GameTicket />
          <PhotosField gameId={gameId} isTicket={false} photoImport={photoImport} />
          <View onLayout={trackSection(['notes'])}>
            <NotesField />
          </View>
          <CollectionField gameId={gameId} />
          <View onLayout={trackSection(OPTIONAL_FIELD_NAMES)}>
            <OptionalFields>
              <PhotosField gameId={gameId} isTicket photoImport={photoImport} />
            </OptionalFields>
          </View>
        </View>
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
