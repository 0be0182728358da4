import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { AdminSessionProvider } from '@/contexts/AdminSessionContext';
import { ImmersiveProvider } from '@/contexts/ImmersiveContext';
import { JumpProvider } from '@/contexts/JumpContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { layout } from '@/theme/layout';

/** SQLite and the server hold the data, so the cache keeps only what is on screen. */
function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function AppProviders({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ToastProvider>
              <AdminSessionProvider>
                <ImmersiveProvider>
                  <JumpProvider>{children}</JumpProvider>
                </ImmersiveProvider>
              </AdminSessionProvider>
            </ToastProvider>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
