import type { Fare, MinimumFares, Service, Tariff } from '@jekpas/contracts';

export const METERS_PER_KM = 1000;

const RIDE_TARIFF: Tariff = {
  baseFare: 5000,
  baseMeters: 2000,
  farePerKm: 2500,
  appFee: 2000,
  roundingStep: 500,
};

export const TARIFFS: Readonly<Record<Service, Tariff>> = {
  ride: RIDE_TARIFF,
  school_depart: RIDE_TARIFF,
  school_return: RIDE_TARIFF,
  delivery: { ...RIDE_TARIFF, baseFare: 7000, farePerKm: 3000 },
};

export function calculateFare(tariff: Tariff, routeMeters: number): Fare {
  const { baseFare, baseMeters, farePerKm, appFee, roundingStep } = tariff;
  const extraMeters = Math.max(0, routeMeters - baseMeters);
  // Multiplying before dividing keeps an exact half exact, so that it rounds up.
  const distanceFare = Math.round((extraMeters * farePerKm) / METERS_PER_KM);
  const tripFare = baseFare + distanceFare;
  const subtotal = tripFare + appFee;
  const total = Math.ceil(subtotal / roundingStep) * roundingStep;
  return { tariff, baseFare, distanceFare, tripFare, appFee, rounding: total - subtotal, total };
}

export function calculateMinimumFares(): MinimumFares {
  return {
    ride: calculateFare(TARIFFS.ride, 0).total,
    delivery: calculateFare(TARIFFS.delivery, 0).total,
  };
}
