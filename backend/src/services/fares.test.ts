import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateFare, TARIFFS } from './fares';

fc.configureGlobal({ seed: 4300, numRuns: 2000 });

it('itemises a 4,300 m ride', () => {
  expect(calculateFare(TARIFFS.ride, 4300)).toMatchObject({
    baseFare: 5000,
    distanceFare: 5750,
    tripFare: 10_750,
    appFee: 2000,
    rounding: 250,
    total: 13_000,
  });
});

it.each([
  ['ride', 50, 5000, 7000],
  ['ride', 2000, 5000, 7000],
  ['ride', 2001, 5003, 7500],
  ['ride', 2200, 5500, 7500],
  ['ride', 15_000, 37_500, 39_500],
  ['school_depart', 4300, 10_750, 13_000],
  ['school_return', 4300, 10_750, 13_000],
  ['delivery', 2000, 7000, 9000],
  ['delivery', 4300, 13_900, 16_000],
] as const)(
  'prices %s over %i m at tripFare %i and total %i',
  (service, meters, tripFare, total) => {
    expect(calculateFare(TARIFFS[service], meters)).toMatchObject({ tripFare, total });
  },
);

describe('for any service and distance', () => {
  const anyTariff = fc.constantFrom(...Object.values(TARIFFS));
  const anyMeters = fc.integer({ min: 0, max: 100_000 });
  const anyFare = fc
    .tuple(anyTariff, anyMeters)
    .map(([tariff, meters]) => calculateFare(tariff, meters));

  it('adds the rows up to the total', () => {
    fc.assert(
      fc.property(anyFare, (fare) => {
        expect(fare.baseFare + fare.distanceFare).toBe(fare.tripFare);
        expect(fare.tripFare + fare.appFee + fare.rounding).toBe(fare.total);
      }),
    );
  });

  it('charges whole rupiah for the distance', () => {
    fc.assert(fc.property(anyFare, (fare) => Number.isInteger(fare.distanceFare)));
  });

  it('gives a total that is a multiple of 500', () => {
    fc.assert(fc.property(anyFare, (fare) => fare.total % 500 === 0));
  });

  it('rounds up by less than 500', () => {
    fc.assert(fc.property(anyFare, (fare) => fare.rounding >= 0 && fare.rounding < 500));
  });

  it('never lowers the total as the distance grows', () => {
    fc.assert(
      fc.property(anyTariff, anyMeters, fc.nat(300), (tariff, meters, extraMeters) => {
        const shorterFare = calculateFare(tariff, meters);
        const longerFare = calculateFare(tariff, meters + extraMeters);
        expect(longerFare.total).toBeGreaterThanOrEqual(shorterFare.total);
      }),
    );
  });
});
