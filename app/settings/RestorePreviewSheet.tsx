import type { ReactElement } from 'react';
import { EligibilityCard } from '@/src/components/donations/EligibilityCard';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ButtonPair } from '@/src/components/ui/ButtonPair';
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
  const { backup, backupDonationCount, addedDonationCount, eligibility } = preview;
  const exportDate = useDateFormatter().formatTimestamp(Date.parse(backup.exportedAt), 'date');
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
      <Section title="After restoring">
        <EligibilityCard eligibility={eligibility} />
      </Section>
    </BottomSheet>
  );
}
