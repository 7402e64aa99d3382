import { Platform } from 'react-native';
import { CALENDAR_DENIED_TEXT } from '@/src/constants/permissionTexts';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import { getFullAddress } from '@/src/domain/site';
import { getSupportedTimeZone } from '@/src/domain/timeZone';
import { offerSystemSettings } from '@/src/services/systemSettings';
import { showFailure, showLinkFailure, showShareFailure } from '@/src/utils/failure.utils';
import { formatEventShareText } from '@/src/utils/shareText.utils';
import { joinNonEmpty } from '@/src/utils/text.utils';
import { useAsyncAction } from './useAsyncAction';
import { useDateFormatter } from './useDateFormatter';
import { useRuntime } from './useRuntime';

interface EventActions {
  shareEvent(): void;
  openRoute(): void;
  addToCalendar(): void;
}

/** The actions that hand an event to another app. */
export function useEventActions({ event, startTime, endTime }: IndexedEvent): EventActions {
  const runtime = useRuntime();
  const { shareSheet, links, calendar, appLink } = runtime;
  const dateFormatter = useDateFormatter();

  function shareEvent(): Promise<void> {
    return shareSheet.shareText(formatEventShareText(event, dateFormatter, appLink));
  }

  function openRoute(): Promise<void> {
    const destination = encodeURIComponent(getFullAddress(event));
    const googleMapsUrl = `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
    if (Platform.OS === 'ios') {
      return links
        .openUrl(`maps://?daddr=${destination}`)
        .catch(() => links.openUrl(googleMapsUrl));
    }
    return links.openUrl(googleMapsUrl);
  }

  async function addToCalendar(): Promise<void> {
    const result = await calendar.openEntryDialog({
      title: `Give blood at ${event.siteName}`,
      location: getFullAddress(event),
      notes: joinNonEmpty([event.note, event.bookingUrl], '\n\n'),
      startDate: new Date(startTime),
      endDate: new Date(endTime),
      timeZone: getSupportedTimeZone(event.timeZone),
    });
    if (result === 'permissionDenied') {
      await offerSystemSettings(runtime, CALENDAR_DENIED_TEXT);
    }
  }

  return {
    shareEvent: useAsyncAction(shareEvent, showShareFailure).run,
    openRoute: useAsyncAction(openRoute, showLinkFailure).run,
    addToCalendar: useAsyncAction(addToCalendar, () =>
      showFailure('We couldn’t open your calendar'),
    ).run,
  };
}
