import type { ReactElement } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);

  return message ? (
    <AppText role="alert" variant="label" color="error">
      {message}
    </AppText>
  ) : null;
}
