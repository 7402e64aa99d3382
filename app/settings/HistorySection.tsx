import type { ReactElement } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { ExpandableRowGroup } from '@/src/components/ui/ExpandableRowGroup';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import type { HistoryEntry } from '@/src/domain/donationHistory';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useHistorySection } from '@/src/hooks/useHistorySection';
import { formatCount } from '@/src/utils/text.utils';

export function HistorySection(): ReactElement {
  const { entries, donationCount, removeEnteredDate } = useHistorySection();
  const { formatCalendarDate } = useDateFormatter();
  const navigation = useAppNavigation();

  function renderEntry({ date, donation }: HistoryEntry): ReactElement {
    const title = formatCalendarDate(date);
    return donation ? (
      <ListRow
        key={donation.id}
        icon="water"
        title={title}
        description={donation.siteName || 'Site not recorded'}
        onPress={() => navigation.navigate('DonationForm', { donationId: donation.id })}
      />
    ) : (
      <ListRow
        key="enteredDate"
        icon="water"
        title={title}
        description="Entered as your last donation"
        secondaryAction={{
          icon: 'trash-outline',
          label: `Remove ${title}`,
          onPress: removeEnteredDate,
        }}
      />
    );
  }

  return (
    <Section title="Donation history">
      {entries.length > 0 ? (
        <ExpandableRowGroup items={entries} initialCount={5} renderRow={renderEntry} />
      ) : (
        <AppText color="secondary">No donations yet.</AppText>
      )}
      <RowGroup>
        <ListRow
          icon="add"
          tone="success"
          title="Add donation"
          onPress={() => navigation.navigate('DonationForm', {})}
        />
        <ListRow
          icon="ribbon-outline"
          tone="warning"
          title="Your impact"
          description={
            donationCount > 0
              ? `${formatCount(donationCount, 'donation')} so far`
              : 'Your total and your badges'
          }
          onPress={() => navigation.navigate('Impact')}
        />
      </RowGroup>
    </Section>
  );
}
