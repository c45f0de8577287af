import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { GameFilter } from '@/domain/filterGames';
import type { GameDraft } from '@/domain/gameForm';
import type { CatalogKind, IsoDate } from '@/domain/records';

/** The photos through which the full-screen viewer pages. */
export type PhotoViewerSource =
  | { kind: 'game'; gameId: string }
  | { kind: 'tickets'; gameId: string }
  | { kind: 'gallery'; collectionId?: string; isFavoriteOnly: boolean };

export type TabParamList = {
  Home: undefined;
  History: { filter: GameFilter } | undefined;
  Gallery: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits `gameId`, resumes `recoveredDraft`, or starts a game from `date` and `collectionId`. */
  GameEditor:
    | { gameId?: string; date?: IsoDate; collectionId?: string; recoveredDraft?: GameDraft }
    | undefined;
  Recap: { gameId: string };
  PhotoViewer: { source: PhotoViewerSource; photoId: string };
  ShareCard: { gameId: string };
  SeasonReview: { season: string; collectionId?: string };
  VenueMap: Pick<GameFilter, 'collectionId' | 'season'> | undefined;
  Favorites: undefined;
  CatalogEditor: { kind: CatalogKind; recordId: string };
  Collections: undefined;
  Sharing: { collectionId: string };
  /** Without `link` it asks the user to paste one. */
  Invitation: { link: string } | undefined;
  SyncStatus: undefined;
  RecentlyDeleted: undefined;
  Backup: undefined;
  Restore: undefined;
  CsvImport: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<StackParamList>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
