import type { InfoCategory } from '@dropby/feed-schema';

export const INFO_CATEGORY_DETAILS = {
  before: { title: 'Before donating', icon: 'restaurant-outline', tone: 'warning' },
  day: { title: 'On the day', icon: 'water-outline', tone: 'accent' },
  after: { title: 'After donating', icon: 'cafe-outline', tone: 'success' },
  who: { title: 'Who can donate', icon: 'people-outline', tone: 'information' },
} as const satisfies Record<InfoCategory, unknown>;
