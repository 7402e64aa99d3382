import type { ReactElement } from 'react';
import { EligibilityCard } from '@/src/components/donations/EligibilityCard';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ButtonPair } from '@/src/components/ui/ButtonPair';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import type { RestorePreview } from '@/src/services/backupRestore';
import { formatCount } from '@/src/utils/text.utils';

interface RestorePreviewSheetProps {
  preview: RestorePreview;
  onConfirm(): void;
  onCancel(): void;
}

export function RestorePreviewSheet({
  preview,
  onConfirm,
  onCancel,
}: RestorePreviewSheetProps): ReactElement {
  const { backup, backupDonationCount, addedDonationCount, dateConflicts, eligibility } = preview;
  const { formatCalendarDate, formatTimestamp } = useDateFormatter();
  const exportDate = formatTimestamp(Date.parse(backup.exportedAt), 'date');
  return (
    <BottomSheet
      title="Restore this backup?"
      footer={
        <ButtonPair
          secondary={{ label: 'Cancel', onPress: onCancel }}
          primary={{ label: 'Restore', onPress: onConfirm }}
        />
      }
      onClose={onCancel}
    >
      <RowGroup>
        <ListRow
          icon="document-outline"
          tone="information"
          title={`Saved on ${exportDate}`}
          description={`It holds ${formatCount(backupDonationCount, 'donation')}.`}
        />
        <ListRow
          icon="add"
          tone="success"
          title={`${formatCount(addedDonationCount, 'donation')} will be added`}
          description="Donations and settings already on this phone stay as they are."
        />
      </RowGroup>
      {dateConflicts.map(({ donationId, currentDate, backupDate }) => (
        <InlineBanner
          key={donationId}
          tone="warning"
          icon="alert-circle-outline"
          title={`Check your donation of ${formatCalendarDate(currentDate)}`}
          message={`The backup has it on ${formatCalendarDate(backupDate)}. If that’s right, edit it in Settings.`}
        />
      ))}
      <Section title="After restoring">
        <EligibilityCard eligibility={eligibility} />
      </Section>
    </BottomSheet>
  );
}
