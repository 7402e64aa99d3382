import type { ReactElement } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { IconTile } from '@/src/components/ui/IconTile';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Column, Row } from '@/src/components/ui/Stack';
import { DONATION_INTERVAL_DAYS } from '@/src/constants/donationRules';
import { countDaysBetween } from '@/src/domain/calendarDate';
import type { Eligibility } from '@/src/domain/eligibility';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { formatCount } from '@/src/utils/text.utils';
import { FemaleLimitHint } from './FemaleLimitHint';

export function EligibilityCard({ eligibility }: { eligibility: Eligibility }): ReactElement {
  const { today, lastDonationDate, deferralEndDate, reachedAnnualLimit } = eligibility;
  const { formatCalendarDate } = useDateFormatter();

  const femaleLimitHint = eligibility.isFemaleLimitRelevant && <FemaleLimitHint />;

  if (!deferralEndDate || !lastDonationDate) {
    return (
      <HeroCard tone="success">
        <Row>
          <IconTile icon="checkmark-circle" tone="success" size={52} />
          <Column gap="xs" isFlexible>
            <AppText variant="title">You may donate now</AppText>
            <AppText variant="caption" color="secondary">
              For whole blood, going by the dates you have saved. Staff confirm on the day.
            </AppText>
          </Column>
        </Row>
        {femaleLimitHint}
      </HeroCard>
    );
  }

  const remainingDays = countDaysBetween(today, deferralEndDate);
  const totalDays = countDaysBetween(lastDonationDate, deferralEndDate);
  return (
    <HeroCard tone="accent">
      <Row>
        <IconTile icon="hourglass" size={52} />
        <AppText variant="title">
          <AppText color="secondary">{'You may donate again from\n'}</AppText>
          {formatCalendarDate(deferralEndDate)}
        </AppText>
      </Row>
      <ProgressBar fraction={Math.max(0, 1 - remainingDays / totalDays)} />
      <Column gap="xs">
        <AppText variant="label" color="accent">
          {formatCount(remainingDays, 'day')} to go
        </AppText>
        <AppText variant="caption" color="secondary">
          {reachedAnnualLimit
            ? `You have reached the limit of ${reachedAnnualLimit} whole blood donations in a year.`
            : `Whole blood donations are at least ${DONATION_INTERVAL_DAYS} days apart.`}
        </AppText>
      </Column>
      {femaleLimitHint}
    </HeroCard>
  );
}
