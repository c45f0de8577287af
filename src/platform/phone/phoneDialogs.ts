import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from '../Dialogs';

export const phoneDialogs: Dialogs = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise(resolve => {
      const cancelDialog = (): void => resolve(null);
      const actionButtons = actions.map((action): AlertButton => ({
        text: action.label,
        style: action.isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(action.value),
      }));
      // Android assigns button roles by position: the last one is the positive button.
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...actionButtons],
        { cancelable: true, onDismiss: cancelDialog },
      );
    }),
};
