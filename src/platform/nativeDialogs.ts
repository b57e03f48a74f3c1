import { Alert, Share } from 'react-native';
import type { DialogService } from './PlatformServices';

export const nativeDialogs: DialogService = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise(resolve => {
      Alert.alert(
        title,
        message,
        [
          {
            text: cancelLabel ?? 'Cancel',
            style: 'cancel',
            onPress: () => resolve(false),
          },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
  shareText: async message => {
    await Share.share({ message });
  },
};
