import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardActions } from '@/components/CardActions';
import { ListRow } from '@/components/ListRow';
import type { FailedItem } from '@/sync/listFailedItems';

interface FailedItemCardProps {
  item: FailedItem;
  onRetry: () => void;
}

export function FailedItemCard({ item, onRetry }: FailedItemCardProps): ReactElement {
  const action = item.isReverted
    ? { label: 'Dismiss', icon: Check }
    : { label: 'Retry', icon: RotateCw };

  return (
    <Card isPadded={false}>
      <ListRow title={item.label} subtitle={item.errorMessage} />
      <CardActions subject={item.label} actions={[{ ...action, onPress: onRetry }]} />
    </Card>
  );
}
