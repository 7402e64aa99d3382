import type { ReactElement } from 'react';
import { ReminderNotices } from '@/app/reminders/ReminderNotices';
import { AppText } from '@/src/components/ui/AppText';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { createTooEarlyPredicate } from '@/src/domain/eventDates';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useEligibility } from '@/src/hooks/useEligibility';
import { useOpenEvent } from '@/src/hooks/useOpenEvent';
import { usePendingReminders } from '@/src/hooks/usePendingReminders';
import { useRuntime } from '@/src/hooks/useRuntime';
import { cancelReminder } from '@/src/services/reminders';
import type { Reminder } from '@/src/types/reminder.types';
import { TOO_EARLY_LABEL } from '@/src/utils/eventText.utils';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { joinNonEmpty } from '@/src/utils/text.utils';

export function RemindersSection(): ReactElement {
  const runtime = useRuntime();
  const reminders = usePendingReminders();
  const { formatDateAndTime } = useDateFormatter();
  const openEvent = useOpenEvent();
  const isTooEarly = createTooEarlyPredicate(useEligibility().deferralEndDate);

  function renderReminder(reminder: Reminder): ReactElement {
    const { id, eventId, siteName, startsAt, fireAt } = reminder;
    const warning =
      isTooEarly({ event: reminder, startTime: Date.parse(startsAt) }) && TOO_EARLY_LABEL;
    return (
      <ListRow
        key={id}
        icon="alarm-outline"
        tone="warning"
        title={formatDateAndTime(Date.parse(fireAt))}
        description={joinNonEmpty([siteName, warning], ' · ')}
        secondaryAction={{
          icon: 'close',
          label: `Cancel reminder for ${siteName}`,
          onPress: () => void cancelReminder(runtime, eventId).catch(showSaveFailure),
        }}
        onPress={() => openEvent(eventId)}
      />
    );
  }

  return (
    <Section title="Upcoming reminders">
      <ReminderNotices />
      {reminders.length > 0 ? (
        <RowGroup>{reminders.map(renderReminder)}</RowGroup>
      ) : (
        <AppText color="secondary">None yet. Open a drive and tap Reminder.</AppText>
      )}
    </Section>
  );
}
