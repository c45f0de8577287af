import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextField } from '@/components/TextField';
import { parseInvitationToken } from '@/domain/cloud/invitations';

const INVALID_LINK_MESSAGE = 'Paste the whole invitation link, or the message that holds it.';

export function PasteLinkStep({ onSubmit }: { onSubmit: (link: string) => void }): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { link: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'link',
    rules: { validate: link => parseInvitationToken(link) !== null || INVALID_LINK_MESSAGE },
  });
  const submitForm = handleSubmit(({ link }) => onSubmit(link));

  return (
    <ScrollScreen footer={<Button label="Open invitation" onPress={submitForm} />}>
      <View>
        <EmptyState
          illustration="ticket"
          title="Join a collection"
          message="Ask its owner to invite you, then paste the link they send."
        />
      </View>
      <TextField
        label="Invitation link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
      />
    </ScrollScreen>
  );
}
