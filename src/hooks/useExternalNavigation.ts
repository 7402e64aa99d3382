import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackParamList } from '@/src/types/navigation.types';
import { parseEventLink } from '@/src/utils/url.utils';
import { useRuntime } from './useRuntime';

/** Opens Event details for a deep link or a tapped reminder. `navigation` is null until ready. */
export function useExternalNavigation(
  navigation: NavigationContainerRef<StackParamList> | null,
): void {
  const { links, notifier, remindersStore } = useRuntime();

  useEffect(() => {
    if (!navigation) {
      return;
    }
    const openEvent = (eventId: string | null | undefined): void => {
      if (eventId) {
        navigation.navigate('EventDetails', { eventId });
      }
    };
    const unsubscribeFromUrls = links.subscribeToUrls((url) => openEvent(parseEventLink(url)));
    const unsubscribeFromTaps = notifier.subscribeToTaps((notificationId) => {
      const { reminders } = remindersStore.getState();
      openEvent(reminders.find((reminder) => reminder.notificationId === notificationId)?.eventId);
    });
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [navigation, links, notifier, remindersStore]);
}
