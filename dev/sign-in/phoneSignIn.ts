import { Alert, type AlertButton } from 'react-native';
import type { Session } from '@/shared/api';
import {
  DIALOG_MESSAGE,
  DIALOG_TITLE,
  signInPageOption,
  testRiderOptions,
  type SignInOption,
} from './signInOptions';

/** It takes two alerts, because Android shows at most three buttons. */
function chooseOption(): Promise<SignInOption | null> {
  return new Promise((resolve) => {
    const alertOptions = { cancelable: true, onDismiss: () => resolve(null) };
    const createButton = (option: SignInOption): AlertButton => ({
      text: option.title,
      onPress: () => resolve(option),
    });
    const showTestRiders = (): void =>
      Alert.alert(DIALOG_TITLE, undefined, testRiderOptions.map(createButton), alertOptions);
    const buttons: AlertButton[] = [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
      createButton(signInPageOption),
      { text: 'Test riders', onPress: showTestRiders },
    ];
    Alert.alert(DIALOG_TITLE, DIALOG_MESSAGE, buttons, alertOptions);
  });
}

export async function requestSessionOnPhone(): Promise<Session | null> {
  const option = await chooseOption();
  return option && option.requestSession();
}
