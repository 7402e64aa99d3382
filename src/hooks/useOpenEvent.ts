import { useCallback } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** The returned function is stable, so memoized rows do not render again. */
export function useOpenEvent(): (eventId: string) => void {
  const navigation = useAppNavigation();
  return useCallback((eventId) => navigation.navigate('EventDetails', { eventId }), [navigation]);
}
