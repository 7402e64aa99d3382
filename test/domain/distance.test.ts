import { getDistanceKm } from '@/src/domain/distance';

it('measures one degree of latitude as 111.19 km', () => {
  expect(getDistanceKm({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111.19);
});

it('measures the short way across the antimeridian', () => {
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.19);
});
