export {
  KeyboardProvider as KeyboardRoot,
  KeyboardAvoidingView as AboveKeyboard,
  KeyboardAwareScrollView as FormScroll,
} from 'react-native-keyboard-controller';
