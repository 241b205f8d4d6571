// A browser makes room for its own keyboard.
export { Fragment as KeyboardRoot } from 'react';
export { View as AboveKeyboard, ScrollView as FormScroll } from 'react-native';
