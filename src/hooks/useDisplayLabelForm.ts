import { useForm, type Control } from 'react-hook-form';

import { suggestDisplayLabel } from '@/domain/sharing/participants';
import { normalizeWhitespace } from '@/domain/text';

import { useJournal } from './useJournal';

export interface DisplayLabelValues {
  displayLabel: string;
}

interface DisplayLabelForm {
  /** For a `DisplayLabelField`. */
  control: Control<DisplayLabelValues>;
  /** Calls `onValid` with the normalized label, or shows the field's error. */
  submitLabel: (onValid: (displayLabel: string) => Promise<void>) => Promise<void>;
}

/** Holds the name that other participants see. It starts as one that the user already goes by. */
export function useDisplayLabelForm(collectionId?: string): DisplayLabelForm {
  const journal = useJournal('participants', 'profile');
  const { control, handleSubmit } = useForm<DisplayLabelValues>({
    defaultValues: { displayLabel: suggestDisplayLabel(journal, collectionId) },
  });
  return {
    control,
    submitLabel: onValid =>
      handleSubmit(({ displayLabel }) => onValid(normalizeWhitespace(displayLabel)))(),
  };
}
