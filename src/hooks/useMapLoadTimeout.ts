import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const MAP_LOAD_TIMEOUT_MS = 12_000;

/** react-native-maps has no error callback, so a load that is never reported is the only signal. */
export function useMapLoadTimeout(): { hasTimedOut: boolean; cancelTimeout(): void } {
  const [status, setStatus] = useState<'pending' | 'timedOut' | 'cancelled'>('pending');
  const isFocused = useIsFocused();

  useEffect(() => {
    // The map of a hidden tab loads no tiles.
    if (status !== 'pending' || !isFocused) {
      return;
    }
    const timer = setTimeout(() => setStatus('timedOut'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isFocused]);

  return { hasTimedOut: status === 'timedOut', cancelTimeout: () => setStatus('cancelled') };
}
