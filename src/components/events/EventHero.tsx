import type { ReactElement } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { HeroCard } from '@/src/components/ui/HeroCard';
import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { Column, Row } from '@/src/components/ui/Stack';
import { StatusPill } from '@/src/components/ui/StatusPill';
import { getLocalDate } from '@/src/domain/calendarDate';
import { countDaysUntil, getDateCategory } from '@/src/domain/eventDates';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import { getFullAddress } from '@/src/domain/site';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { MARKER_APPEARANCES } from '@/src/theme/markers';
import { formatRelativeDay } from '@/src/utils/eventText.utils';

const LONG_NAME_LENGTH = 60;

interface EventFieldProps {
  icon: IconName;
  value: string;
  detail: string | null;
}

function EventField({ icon, value, detail }: EventFieldProps): ReactElement {
  return (
    <Row>
      <IconTile icon={icon} tone="neutral" />
      <Column gap="xs" isFlexible>
        <AppText variant="label" selectable>
          {value}
        </AppText>
        {detail ? <AppText color="secondary">{detail}</AppText> : null}
      </Column>
    </Row>
  );
}

interface EventHeroProps {
  indexedEvent: IndexedEvent;
  distanceText: string | null;
  now: number;
}

export function EventHero({ indexedEvent, distanceText, now }: EventHeroProps): ReactElement {
  const { event, startTime, endTime } = indexedEvent;
  const dateFormatter = useDateFormatter();
  const dayCount = countDaysUntil(startTime, getLocalDate(now));
  const hasEnded = endTime <= now;
  const tone = hasEnded ? 'neutral' : MARKER_APPEARANCES[getDateCategory(dayCount)].tone;
  return (
    <HeroCard tone={tone}>
      <Row gap="sm" isWrapping>
        <StatusPill
          label={hasEnded ? 'Ended' : formatRelativeDay(dayCount)}
          tone={tone}
          icon="water"
        />
        {startTime <= now && !hasEnded && <StatusPill label="Open now" tone="success" />}
      </Row>
      <AppText
        role="heading"
        variant={event.siteName.length > LONG_NAME_LENGTH ? 'cardTitle' : 'title'}
      >
        {event.siteName}
      </AppText>
      <EventField
        icon="calendar-outline"
        value={dateFormatter.formatEventDate(event, 'fullDate')}
        detail={dateFormatter.formatEventHours(event)}
      />
      <EventField icon="location-outline" value={getFullAddress(event)} detail={distanceText} />
    </HeroCard>
  );
}
