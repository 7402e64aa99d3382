import { QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@/src/constants/time';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5 * MINUTE_MS,
        gcTime: Infinity,
        // A retry would exceed the 10 s timeout, and a paused query would show no offline banner.
        retry: false,
        networkMode: 'always',
        refetchOnReconnect: 'always',
        // useFeedSync starts the launch sync. Opening a screen starts none.
        refetchOnMount: false,
        retryOnMount: false,
        // The feed client already returns the previous items for an unchanged response.
        structuralSharing: false,
      },
    },
  });
}
