import { expect, it } from 'vitest';

import { decodePolyline, getRemainingPath, measureDistanceMeters } from './geometry';

it('measures 0.01 degrees of latitude near the equator as 1,106 m', () => {
  const meters = measureDistanceMeters({ lat: -7.28, lng: 112.7 }, { lat: -7.27, lng: 112.7 });

  expect(Math.round(meters)).toBe(1106);
});

it('decodes a polyline with precision 5', () => {
  expect(decodePolyline('_p~iF~ps|U')).toEqual([{ lat: 38.5, lng: -120.2 }]);
});

it('starts the remaining path at the projection of the position', () => {
  const path = [
    { lat: 0, lng: 0 },
    { lat: 0, lng: 1 },
    { lat: 1, lng: 1 },
  ];

  expect(getRemainingPath(path, { lat: 0.5, lng: 1.1 })).toEqual([
    { lat: 0.5, lng: 1 },
    { lat: 1, lng: 1 },
  ]);
});
