import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';

interface LoadErrorScreenProps {
  message: string;
  onRetry: () => void;
}

export function LoadErrorScreen({ message, onRetry }: LoadErrorScreenProps): ReactElement {
  return (
    <ScrollScreen title="Bleacherbook">
      <EmptyState
        illustration="box"
        title="Your journal didn’t open"
        message="Nothing has been changed or removed. Try again, or restart your phone if this keeps happening."
        action={{ label: 'Try again', onPress: onRetry }}
      />
      <Notice tone="error" message={message} />
    </ScrollScreen>
  );
}
