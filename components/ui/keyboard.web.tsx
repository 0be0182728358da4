// Browsers keep the focused field above the keyboard themselves.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView, ScrollView as FormScrollView } from 'react-native';
