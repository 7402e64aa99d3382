import { DONATION_MILESTONES, DONATION_VOLUME_ML } from '@/src/constants/donationRules';
import type { DonationHistory } from '@/src/types/donation.types';
import { getDonationDates } from './donationHistory';

export interface YearCount {
  year: string;
  donationCount: number;
}

export interface Impact {
  donationCount: number;
  volumeLitres: number;
  /** Newest year first. Excludes the earlier donations, which have no date. */
  yearCounts: YearCount[];
  /** Null after the last milestone. */
  nextMilestone: number | null;
}

function countDonations(history: DonationHistory): number {
  return getDonationDates(history).length + (history.earlierDonationCount ?? 0);
}

export function getImpact(history: DonationHistory): Impact {
  const donationCount = countDonations(history);
  const years = getDonationDates(history).map((date) => date.slice(0, 4));
  return {
    donationCount,
    volumeLitres: (donationCount * DONATION_VOLUME_ML) / 1000,
    yearCounts: [...new Set(years)].map((year) => ({
      year,
      donationCount: years.filter((donationYear) => donationYear === year).length,
    })),
    nextMilestone: DONATION_MILESTONES.find((milestone) => milestone > donationCount) ?? null,
  };
}

/** Returns the milestone that `history` has reached and `previousHistory` had not. */
export function findNewMilestone(
  previousHistory: DonationHistory,
  history: DonationHistory,
): number | null {
  const { nextMilestone } = getImpact(previousHistory);
  return nextMilestone !== null && countDonations(history) >= nextMilestone ? nextMilestone : null;
}
