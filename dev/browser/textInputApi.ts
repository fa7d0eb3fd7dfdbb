import { TextInput } from 'react-native';

/** The sheet's text input calls `currentlyFocusedInput`, which react-native-web lacks. */
export function addMissingTextInputApi(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
