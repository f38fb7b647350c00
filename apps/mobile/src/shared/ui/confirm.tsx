import { Alert } from 'react-native';
import type { Question } from './question';

/** Asks in the platform's dialog. Resolves to whether the user agreed. */
export function confirm(question: Question): Promise<boolean> {
  const { title, message, action, cancel = 'Cancel', destructive } = question;
  return new Promise((answer) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancel, style: 'cancel', onPress: () => answer(false) },
        {
          text: action,
          style: destructive ? 'destructive' : 'default',
          onPress: () => answer(true),
        },
      ],
      { cancelable: true, onDismiss: () => answer(false) },
    );
  });
}

/** Only the web draws the dialog itself. */
export function ConfirmHost(): null {
  return null;
}
