import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { DONATION_MILESTONES } from '@/src/constants/donationRules';
import type { Impact } from '@/src/domain/impact';
import { SPACING } from '@/src/theme/metrics';
import { formatCount } from '@/src/utils/text.utils';
import { MilestoneBadge } from './MilestoneBadge';

export function MilestoneCard({ impact }: { impact: Impact }): ReactElement {
  const { donationCount, nextMilestone } = impact;
  return (
    <Card>
      <View style={styles.badges}>
        {DONATION_MILESTONES.map((milestone) => {
          const isReached = donationCount >= milestone;
          const label = `Badge for ${formatCount(milestone, 'donation')}, ${isReached ? 'earned' : 'not earned yet'}`;
          return (
            <View key={milestone} accessible role="img" aria-label={label} style={styles.badge}>
              <MilestoneBadge milestone={milestone} isReached={isReached} />
            </View>
          );
        })}
      </View>
      <ProgressBar fraction={nextMilestone ? donationCount / nextMilestone : 1} />
      <AppText variant="label" color="secondary">
        {nextMilestone
          ? `${formatCount(nextMilestone - donationCount, 'donation')} to your next badge`
          : 'You have earned every badge. Thank you!'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.sm },
  badge: { width: '25%', alignItems: 'center' },
});
