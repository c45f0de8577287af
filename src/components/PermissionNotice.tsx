import type { ReactElement } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

import { Notice } from './Notice';

/** Explains a denied permission and links to the app's page in the system settings. */
export function PermissionNotice({ message }: { message: string }): ReactElement {
  const { device } = useServices();
  const { runAction } = useAsyncAction();

  return (
    <Notice
      tone="warning"
      message={message}
      action={{
        label: 'Open Settings',
        onPress: () => runAction('Couldn’t open Settings', () => device.openAppSettings()),
      }}
    />
  );
}
