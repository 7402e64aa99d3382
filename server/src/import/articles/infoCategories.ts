import { INFO_CATEGORIES, type InfoCategory } from '@dropby/feed-schema';
import { normalizeName } from '../values/text';

const CATEGORY_TITLES: Record<InfoCategory, string> = {
  before: 'Before donating',
  day: 'On the day',
  after: 'After donating',
  who: 'Who can donate',
};

/** Returns the first category whose key or title is among `names`. */
export function findInfoCategory(names: string[]): InfoCategory | undefined {
  const keys = names.map(normalizeName);
  return INFO_CATEGORIES.find(
    (category) =>
      keys.includes(category) || keys.includes(normalizeName(CATEGORY_TITLES[category])),
  );
}
