import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '@/theme/tokens';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the caret of the focused field, and the error beneath it, above the keyboard. */
export function FormScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={spacing.huge} {...props} />;
}
