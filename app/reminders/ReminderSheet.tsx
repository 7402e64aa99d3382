import type { DonationEvent } from '@dropby/feed-schema';
import type { ReactElement } from 'react';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { Button } from '@/src/components/ui/Button';
import { ChoiceButton } from '@/src/components/ui/ChoiceButton';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { Column } from '@/src/components/ui/Stack';
import { LEAD_TIME_OPTIONS } from '@/src/constants/options';
import { NOTIFICATIONS_DENIED_TEXT } from '@/src/constants/permissionTexts';
import { getFireTime } from '@/src/domain/reminders';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useReminderSheet } from '@/src/hooks/useReminderSheet';
import { MAXIMUM_REMINDER_COUNT } from '@/src/services/reminders';
import type { Reminder } from '@/src/types/reminder.types';

interface ReminderSheetProps {
  event: DonationEvent;
  reminder: Reminder | undefined;
  onClose(): void;
}

export function ReminderSheet({ event, reminder, onClose }: ReminderSheetProps): ReactElement {
  const sheet = useReminderSheet(event, onClose);
  const { formatDateAndTime } = useDateFormatter();

  const refusalBanners = {
    tooLate: { title: 'Too late for this reminder', message: 'That time has already passed.' },
    permissionDenied: {
      ...NOTIFICATIONS_DENIED_TEXT,
      action: { label: 'Open settings', onPress: sheet.openSystemSettings },
    },
    disabled: {
      title: 'You turned notifications off',
      message: 'Turn them back on to get this reminder.',
      action: { label: 'Turn on', onPress: sheet.enableNotifications },
    },
    limitReached: {
      title: `You already have ${MAXIMUM_REMINDER_COUNT} reminders`,
      message: 'Cancel one in Settings to make room.',
    },
  };
  const banner = sheet.refusal && refusalBanners[sheet.refusal];
  useAnnouncement(banner?.title);

  return (
    <BottomSheet title="Remind me" onClose={onClose}>
      {banner && <InlineBanner tone="warning" icon="alert-circle-outline" {...banner} />}
      <Column gap="sm" role="radiogroup" aria-label="Reminder time">
        {LEAD_TIME_OPTIONS.map(({ value, label }) => (
          <ChoiceButton
            key={value}
            label={label}
            description={formatDateAndTime(getFireTime(event.startsAt, value))}
            isChecked={reminder?.leadTimeHours === value}
            onPress={() => sheet.selectLeadTime(value)}
          />
        ))}
      </Column>
      {reminder && (
        <Button variant="destructive" label="Cancel reminder" onPress={sheet.removeReminder} />
      )}
    </BottomSheet>
  );
}
