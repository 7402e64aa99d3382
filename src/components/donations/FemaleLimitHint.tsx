import type { ReactElement } from 'react';
import { IconLabel } from '@/src/components/ui/IconLabel';
import { ANNUAL_DONATION_LIMITS } from '@/src/constants/donationRules';

export function FemaleLimitHint(): ReactElement {
  return (
    <IconLabel
      icon="information-circle-outline"
      color="warning"
      text={`The yearly limit for women is ${ANNUAL_DONATION_LIMITS.female} donations. Choose your sex in Settings for the right date.`}
    />
  );
}
