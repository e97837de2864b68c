import { TextInput } from "react-native";

/**
 * BottomSheetTextInput calls TextInput.State.currentlyFocusedInput on blur, and react-native-web
 * has that function only under its former name.
 */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
