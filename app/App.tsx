import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/src/components/ui/ToastHost';
import { RuntimeContext } from '@/src/hooks/useRuntime';
import { createRuntime } from '@/src/services/runtime';
import type { AppDependencies } from '@/src/types/dependencies.types';
import { AppContent } from './AppContent';
import { ThemeProvider } from './ThemeProvider';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [runtime] = useState(() => createRuntime(dependencies));
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <AppContent />
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
