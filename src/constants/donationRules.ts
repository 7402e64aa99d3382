// Whole blood rules. docs/donation-rules.md explains how they combine.

export const DONATION_INTERVAL_DAYS = 56;
export const ANNUAL_WINDOW_DAYS = 365;
export const ANNUAL_DONATION_LIMITS = { female: 4, male: 5, unstated: 5 } as const;

export const MINIMUM_AGE_YEARS = 18;
export const MAXIMUM_AGE_YEARS = 65;
export const MINIMUM_WEIGHT_KG = 50;
export const TATTOO_WAIT_DAYS = 120;
export const FEVER_WAIT_DAYS = 14;

export const DONATION_VOLUME_ML = 450;
export const DONATION_MILESTONES = [1, 3, 5, 10, 25, 50, 100] as const;
