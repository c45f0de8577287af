import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { CatalogEditorScreen } from '@/screens/catalogEditor/CatalogEditorScreen';
import { CollectionsScreen } from '@/screens/collections/CollectionsScreen';
import { CsvImportScreen } from '@/screens/csvImport/CsvImportScreen';
import { FavoritesScreen } from '@/screens/favorites/FavoritesScreen';
import { GameEditorScreen } from '@/screens/gameEditor/GameEditorScreen';
import { InvitationScreen } from '@/screens/invitation/InvitationScreen';
import { PhotoViewerScreen } from '@/screens/photoViewer/PhotoViewerScreen';
import { RecapScreen } from '@/screens/recap/RecapScreen';
import { RecentlyDeletedScreen } from '@/screens/recentlyDeleted/RecentlyDeletedScreen';
import { RestoreScreen } from '@/screens/restore/RestoreScreen';
import { SeasonReviewScreen } from '@/screens/seasonReview/SeasonReviewScreen';
import { ShareCardScreen } from '@/screens/shareCard/ShareCardScreen';
import { SharingScreen } from '@/screens/sharing/SharingScreen';
import { SyncStatusScreen } from '@/screens/syncStatus/SyncStatusScreen';
import { VenueMapScreen } from '@/screens/venueMap/VenueMapScreen';
import { colors, textStyles } from '@/theme';

import { MainTabs } from './MainTabs';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
};

const HEADER_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  // The iOS back menu pops several screens at once, which bypasses an unsaved-changes prompt.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
  headerTintColor: colors.text,
  headerTitleAlign: 'center',
  headerTitleStyle: {
    fontFamily: textStyles.heading.fontFamily,
    fontSize: textStyles.heading.fontSize,
  },
};

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        screenOptions={{ ...HEADER_OPTIONS, animation: isMotionReduced ? 'fade' : 'default' }}>
        <Stack.Screen
          name="Tabs"
          component={MainTabs}
          options={{ title: 'Bleacherbook', headerShown: false }}
        />
        <Stack.Screen
          name="GameEditor"
          component={GameEditorScreen}
          options={({ route }) => ({ title: route.params?.gameId ? 'Edit game' : 'Log a game' })}
        />
        <Stack.Screen name="Recap" component={RecapScreen} options={{ title: 'Recap' }} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ headerShown: false, presentation: 'transparentModal', animation: 'fade' }}
        />
        <Stack.Screen
          name="ShareCard"
          component={ShareCardScreen}
          options={{ title: 'Share card' }}
        />
        <Stack.Screen
          name="SeasonReview"
          component={SeasonReviewScreen}
          options={{ title: 'Season review' }}
        />
        <Stack.Screen name="VenueMap" component={VenueMapScreen} options={{ title: 'Venue map' }} />
        <Stack.Screen
          name="Favorites"
          component={FavoritesScreen}
          options={{ title: 'Favourites' }}
        />
        <Stack.Screen
          name="CatalogEditor"
          component={CatalogEditorScreen}
          options={{ title: 'Edit' }}
        />
        <Stack.Screen
          name="Collections"
          component={CollectionsScreen}
          options={{ title: 'Collections' }}
        />
        <Stack.Screen
          name="Sharing"
          component={SharingScreen}
          options={{ title: 'Share collection' }}
        />
        <Stack.Screen
          name="Invitation"
          component={InvitationScreen}
          options={{ title: 'Invitation' }}
        />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} options={{ title: 'Sync' }} />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
          options={{ title: 'Recently Deleted' }}
        />
        <Stack.Screen name="Backup" component={BackupScreen} options={{ title: 'Back up' }} />
        <Stack.Screen name="Restore" component={RestoreScreen} options={{ title: 'Restore' }} />
        <Stack.Screen
          name="CsvImport"
          component={CsvImportScreen}
          options={{ title: 'Import a spreadsheet' }}
        />
        <Stack.Screen name="About" component={AboutScreen} options={{ title: 'About' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
