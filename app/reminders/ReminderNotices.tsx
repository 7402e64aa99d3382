import type { ReactElement } from 'react';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useNotices } from '@/src/hooks/useNotices';
import { useOpenEvent } from '@/src/hooks/useOpenEvent';
import type { Notice } from '@/src/types/reminder.types';

const REMINDER_STATE_SENTENCES: Record<Notice['reminderState'], string> = {
  scheduled: 'We updated your reminder.',
  cancelled: 'We cancelled your reminder.',
  fired: 'Check the route before you go.',
};

function describeChange(notice: Notice, start: string): { title: string; detail: string } {
  const { change, siteName, address } = notice;
  const detail = `${siteName} starts ${start} at ${address}.`;
  switch (change) {
    case 'removed':
      return {
        title: 'Your drive is no longer listed',
        detail: `${siteName} was planned for ${start}.`,
      };
    case 'relisted':
      return { title: 'Your drive is listed again', detail };
    case 'rescheduled':
      return { title: 'Your drive has a new time', detail };
    case 'relocated':
      return { title: 'Your drive has new location details', detail };
  }
}

/** One banner for each drive that changed after the donor set a reminder for it. */
export function ReminderNotices(): ReactElement {
  const { notices, dismissEventNotice } = useNotices();
  const { formatEventStart } = useDateFormatter();
  const openEvent = useOpenEvent();
  return (
    <>
      {notices.map((notice) => {
        const { title, detail } = describeChange(notice, formatEventStart(notice));
        const viewAction = { label: 'View', onPress: () => openEvent(notice.eventId) };
        return (
          <InlineBanner
            key={notice.eventId}
            tone="warning"
            icon="notifications-outline"
            title={title}
            message={`${detail} ${REMINDER_STATE_SENTENCES[notice.reminderState]}`}
            action={notice.change === 'removed' ? undefined : viewAction}
            onDismiss={() => dismissEventNotice(notice.eventId)}
          />
        );
      })}
    </>
  );
}
