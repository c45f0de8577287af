import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** Opens the game of each notification that the user taps. */
export function useNotificationTaps(): void {
  const { localNotifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      localNotifications.subscribeToTaps(gameId =>
        navigation.dispatch(StackActions.push('Recap', { gameId })),
      ),
    [localNotifications, navigation],
  );
}
