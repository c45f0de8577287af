import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';

import type { CatalogKind, CatalogRecord } from '@/domain/records';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useStores } from '@/hooks/useStores';

interface FavoriteOrder {
  favorites: CatalogRecord[];
  /** A `toIndex` past the last favourite moves the record to the end. */
  moveFavorite: (fromIndex: number, toIndex: number) => void;
}

/** Shows a new order while it is being stored, so that a dropped row does not jump back. */
export function useFavoriteOrder(
  kind: CatalogKind,
  storedFavorites: CatalogRecord[],
): FavoriteOrder {
  const { catalogActions } = useStores();
  const { runAction } = useAsyncAction();
  const [pendingFavorites, setPendingFavorites] = useState<CatalogRecord[] | null>(null);

  async function saveOrder(fromIndex: number, toIndex: number): Promise<void> {
    const favorites = reorderItems(storedFavorites, fromIndex, toIndex);
    setPendingFavorites(favorites);
    try {
      await catalogActions.reorderFavorites(
        kind,
        favorites.map(record => record.id),
      );
      AccessibilityInfo.announceForAccessibility(
        `${favorites[toIndex].name} is now ${toIndex + 1} of ${favorites.length}`,
      );
    } finally {
      setPendingFavorites(null);
    }
  }

  return {
    favorites: pendingFavorites ?? storedFavorites,
    moveFavorite(fromIndex, toIndex) {
      const lastIndex = storedFavorites.length - 1;
      runAction('Couldn’t save the order', () =>
        saveOrder(fromIndex, Math.min(toIndex, lastIndex)),
      );
    },
  };
}
