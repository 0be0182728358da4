import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { useTheme } from '@/contexts/ThemeContext';
import { layout } from '@/theme/layout';

export function CrashScreen({ retry }: { retry(): void }) {
  const colors = useTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.page }]}>
      <ErrorState onRetry={retry} />
    </View>
  );
}
