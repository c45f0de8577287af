import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import type { GameFormValues } from '@/domain/gameForm';
import { MAX_NOTES_LENGTH } from '@/domain/limits';
import { formatCount } from '@/domain/text';

import { FormTextField } from './FormTextField';

/** The counter appears once this many characters or fewer remain. */
const COUNTER_THRESHOLD = 500;

/** Has no `maxLength`, which would silently cut off pasted text. */
export function NotesField(): ReactElement {
  const notes = useWatch<GameFormValues, 'notes'>({ name: 'notes' });
  const remainingCount = MAX_NOTES_LENGTH - notes.length;
  const isTooLong = remainingCount < 0;

  return (
    <>
      <FormTextField
        multiline
        name="notes"
        label="Notes"
        placeholder="Who you went with, the moment you’ll remember…"
      />
      {remainingCount <= COUNTER_THRESHOLD && (
        <AppText variant="caption" color={isTooLong ? 'error' : 'textSecondary'} align="right">
          {formatCount(Math.abs(remainingCount), 'character')} {isTooLong ? 'too many' : 'left'}
        </AppText>
      )}
    </>
  );
}
