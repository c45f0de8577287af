import { useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { TeamAvatar } from '@/components/TeamAvatar';
import { describeCatalogRecord } from '@/domain/catalog/catalogText';
import type { CatalogKind, CatalogRecord } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useStores } from '@/hooks/useStores';

interface CatalogRowProps {
  kind: CatalogKind;
  record: CatalogRecord;
  gameCount?: number;
  /** Further controls, placed before the star. */
  children?: ReactNode;
}

/** Wider than for other rows, since the drag handle and the star also narrow the name. */
const MIN_AVATAR_WINDOW_WIDTH = 360;

export function CatalogRow({ kind, record, gameCount, children }: CatalogRowProps): ReactElement {
  const { catalogActions } = useStores();
  const navigation = useNavigation();
  const { runAction } = useAsyncAction();
  const isNarrow = useIsNarrowLayout(MIN_AVATAR_WINDOW_WIDTH);
  const hasAvatar = kind === 'team' && !isNarrow;
  const { id: recordId, name, isFavorite } = record;

  function toggleFavorite(): void {
    runAction('Couldn’t save the favourite', () =>
      catalogActions.setFavorite(kind, record, !isFavorite),
    );
  }

  function unhideRecord(): void {
    runAction(`Couldn’t show ${name}`, () =>
      catalogActions.updateRecord(kind, recordId, { isHidden: false }),
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={describeCatalogRecord(record, gameCount)}
      leading={hasAvatar && <TeamAvatar name={name} />}
      onPress={() => navigation.navigate('CatalogEditor', { kind, recordId })}
      trailing={
        record.isHidden ? (
          <Button
            variant="text"
            label="Show"
            accessibilityLabel={`Show ${name} again`}
            onPress={unhideRecord}
          />
        ) : (
          <>
            {children}
            <IconButton
              icon={Star}
              label={`Favourite ${name}`}
              color={isFavorite ? 'primary' : 'textSecondary'}
              isSelected={isFavorite}
              onPress={toggleFavorite}
            />
          </>
        )
      }
    />
  );
}
