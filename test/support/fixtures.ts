/** Friday 8 January 2027, 10:00 in Zurich, the tests' default time zone. */
export const NOW = Date.parse('2027-01-08T09:00:00Z');

export const ZURICH = { lat: 47.3769, lng: 8.5417 };
/** 19 km from ZURICH. */
export const WINTERTHUR = { lat: 47.4988, lng: 8.7237 };
/** 95 km from ZURICH. */
export const BERN = { lat: 46.948, lng: 7.4474 };

/** Lasts 6 hours. By default it starts on Sunday 10 January at 09:00 in Zurich. */
export function createEvent(overrides = {}) {
  const { siteName = 'City Hall', startsAt = '2027-01-10T08:00:00Z' } = overrides;
  return {
    id: siteName.toLowerCase().replaceAll(' ', '-'),
    siteName,
    address: '1 Main St',
    town: 'Zürich',
    ...ZURICH,
    startsAt,
    endsAt: new Date(Date.parse(startsAt) + 6 * 3_600_000).toISOString(),
    note: null,
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** In progress at NOW. */
export function createCurrentEvent(overrides = {}) {
  return createEvent({ startsAt: '2027-01-08T08:00:00Z', ...overrides });
}

export function createNewsItem(overrides = {}) {
  return {
    id: overrides.title ?? 'news-1',
    title: 'Winter appeal',
    summary: 'Stocks are low.',
    bodyHtml: '<p>Please come this week.</p>',
    imageUrl: null,
    publishedAt: '2027-01-05T08:00:00Z',
    ...overrides,
  };
}

export function createInfoArticle(overrides = {}) {
  return {
    id: overrides.title ?? 'info-1',
    category: 'before',
    title: 'What to bring',
    bodyHtml: '<p>Bring photo ID.</p>',
    order: 1,
    ...overrides,
  };
}

export function createDonation(date, overrides = {}) {
  return {
    id: `donation-${date}`,
    date,
    eventId: null,
    siteName: 'Old Library',
    note: null,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createHistory(donationDates = [], overrides = {}) {
  return {
    donations: donationDates.map((date) => createDonation(date)),
    enteredDate: null,
    earlierDonationCount: null,
    ...overrides,
  };
}
