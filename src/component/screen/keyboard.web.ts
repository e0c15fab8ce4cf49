// Browsers keep the focused field in view themselves.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView, View as AboveKeyboard } from 'react-native';
