import { Alert } from 'react-native';
import { i18n } from '../i18n';

export const dialogs = {
  /** Resolves to true only when the user presses `confirmLabel`. */
  confirm({ title, message, confirmLabel, cancelLabel = i18n.t('cancel'), isDestructive = false }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
