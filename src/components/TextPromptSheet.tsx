import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { describeError } from '@/domain/errors';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface TextPromptSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  initialValue?: string;
  placeholder?: string;
  /** Returns a message for the user if the trimmed `text` is invalid. */
  validate?: (text: string) => string | null | undefined;
  /** Receives the trimmed text. The sheet closes if it resolves, and shows the error if it rejects. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

export function TextPromptSheet({
  title,
  submitLabel,
  initialValue = '',
  validate,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const { isRunning, runAction } = useAsyncAction();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: initialValue } });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: text => validate?.(text.trim()) ?? true },
  });

  async function submitText({ text }: { text: string }): Promise<void> {
    try {
      await onSubmit(text.trim());
      onClose();
    } catch (error) {
      setError('text', { message: describeError(error) });
    }
  }

  function submitForm(): void {
    runAction(title, handleSubmit(submitText));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} isBusy={isRunning} onPress={submitForm} />}>
      <TextField
        autoFocus
        returnKeyType="done"
        {...fieldProps}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
