import { createEventIndex } from '@/src/domain/eventIndex';
import { groupEventsByPosition, selectMarkers } from '@/src/domain/mapMarkers';
import { getRegionAround } from '@/src/domain/mapRegion';
import { createEvent, WINTERTHUR, ZURICH } from '@/test/support/fixtures';

function createMarkers(events, radiusKm, viewportWidth = 390) {
  const positions = groupEventsByPosition(createEventIndex(events).events);
  return selectMarkers(positions, getRegionAround(ZURICH, radiusKm), viewportWidth);
}

const laterEvent = createEvent({ siteName: 'Later', startsAt: '2027-02-01T08:00:00Z' });
const winterthurEvent = createEvent({ siteName: 'Earlier', ...WINTERTHUR });

it('gives different sites at one position one marker, with the earliest event', () => {
  const markers = createMarkers([laterEvent, createEvent({ siteName: 'Earlier' })], 1);

  expect(markers).toMatchObject([
    { ...ZURICH, eventCount: 2, earliestEvent: { event: { siteName: 'Earlier' } } },
  ]);
});

it('clusters nearby positions when zoomed out', () => {
  const markers = createMarkers([laterEvent, winterthurEvent], 500);

  expect(markers).toMatchObject([
    { eventCount: 2, earliestEvent: { event: { siteName: 'Earlier' } } },
  ]);
});

it('separates the positions when zoomed in', () => {
  expect(createMarkers([laterEvent, winterthurEvent], 25)).toHaveLength(2);
});

it('omits positions outside the region', () => {
  expect(createMarkers([winterthurEvent], 5)).toEqual([]);
});

it('covers all events with at most 150 markers on a wide viewport', () => {
  const events = Array.from({ length: 900 }, (_, index) =>
    createEvent({
      id: `${index}`,
      lat: 47 + (index % 30) / 40,
      lng: 8 + Math.floor(index / 30) / 30,
    }),
  );

  const markers = createMarkers(events, 50, 2000);

  expect(markers.length).toBeLessThanOrEqual(150);
  expect(markers.reduce((total, { eventCount }) => total + eventCount, 0)).toBe(900);
});
