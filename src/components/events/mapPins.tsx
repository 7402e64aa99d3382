import type { Coordinates } from '@dropby/feed-schema';
import type { CalendarDate } from '@/src/domain/calendarDate';
import type { Origin } from '@/src/domain/distance';
import { countDaysUntil, getDateCategory } from '@/src/domain/eventDates';
import type { MarkerSummary } from '@/src/domain/mapMarkers';
import type { MapPin } from '@/src/types/map.types';
import { formatRelativeDay, getOriginName } from '@/src/utils/eventText.utils';
import { MarkerIcon, OriginIcon } from './MarkerIcon';

export function createEventPin(
  marker: Coordinates & MarkerSummary,
  today: CalendarDate,
  onPress?: () => void,
): MapPin {
  const { lat, lng, eventCount, earliestEvent } = marker;
  const dayCount = countDaysUntil(earliestEvent.startTime, today);
  const category = getDateCategory(dayCount);
  const earliestLabel = `${earliestEvent.event.siteName}, ${formatRelativeDay(dayCount)}`;
  return {
    key: `${lat},${lng},${category},${eventCount}`,
    lat,
    lng,
    label: eventCount > 1 ? `${eventCount} events. First: ${earliestLabel}` : earliestLabel,
    icon: <MarkerIcon category={category} eventCount={eventCount} />,
    anchor: 'bottom',
    onPress,
  };
}

export function createOriginPin(origin: Origin): MapPin {
  return {
    key: 'origin',
    lat: origin.lat,
    lng: origin.lng,
    label: `Starting point: ${getOriginName(origin)}`,
    icon: <OriginIcon />,
    anchor: 'center',
  };
}
