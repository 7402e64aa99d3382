import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getDonationDates } from '@/src/domain/donationHistory';
import { type Eligibility, getEligibility } from '@/src/domain/eligibility';
import { useRuntime } from './useRuntime';
import { useSettings } from './useSettings';
import { useToday } from './useTime';

export function useEligibility(): Eligibility {
  const history = useStore(useRuntime().donationsStore);
  const { sex } = useSettings();
  const today = useToday();
  return useMemo(
    () => getEligibility(getDonationDates(history), sex, today),
    [history, sex, today],
  );
}
