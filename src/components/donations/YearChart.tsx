import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Column, Row } from '@/src/components/ui/Stack';
import { ANNUAL_DONATION_LIMITS } from '@/src/constants/donationRules';
import type { YearCount } from '@/src/domain/impact';
import { formatCount } from '@/src/utils/text.utils';

export function YearChart({ yearCounts }: { yearCounts: YearCount[] }): ReactElement {
  const maximumCount = Math.max(
    ANNUAL_DONATION_LIMITS.unstated,
    ...yearCounts.map(({ donationCount }) => donationCount),
  );
  return (
    <Card>
      {yearCounts.map(({ year, donationCount }) => (
        <Row
          key={year}
          accessible
          aria-label={`${year}: ${formatCount(donationCount, 'donation')}`}
        >
          <AppText variant="label" color="secondary" style={styles.number}>
            {year}
          </AppText>
          <Column isFlexible>
            <ProgressBar fraction={donationCount / maximumCount} />
          </Column>
          <AppText variant="label" style={styles.number}>
            {donationCount}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
});
