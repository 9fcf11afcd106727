import { z } from 'zod';

import type { Timestamp } from './http';
import { placeSchema, type Place } from './place';

export const serviceSchema = z.enum(['ride', 'delivery', 'school_depart', 'school_return']);
export type Service = z.infer<typeof serviceSchema>;

export const payMethodSchema = z.enum(['qris', 'cash']);
export type PayMethod = z.infer<typeof payMethodSchema>;

export const quoteInputSchema = z.object({
  pickup: placeSchema,
  dropoff: placeSchema,
  service: serviceSchema.default('ride'),
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

/** Amounts are whole rupiah. */
export interface Tariff {
  baseFare: number;
  /** The distance that `baseFare` covers. */
  baseMeters: number;
  farePerKm: number;
  appFee: number;
  roundingStep: number;
}

/** Whole rupiah: `baseFare + distanceFare = tripFare` and `tripFare + appFee + rounding = total`. */
export interface Fare {
  tariff: Tariff;
  baseFare: number;
  distanceFare: number;
  tripFare: number;
  appFee: number;
  rounding: number;
  total: number;
}

export interface Route {
  routeMeters: number;
  /** Encoded polyline, precision 5. It starts and ends on the road, not at the pins. */
  routePolyline: string;
  durationSeconds: number;
  /** The main roads of the route, in travel order. */
  viaRoads: string[];
}

/** What a quote fixes, and an order copies from it. */
export interface PricedTrip extends Fare, Route {
  service: Service;
  pickup: Place;
  dropoff: Place;
}

export interface Quote extends PricedTrip {
  id: string;
  expiresAt: Timestamp;
  payMethods: PayMethod[];
}

/** Response of `GET /minimum-fares`: the lowest possible total of each tariff. */
export interface MinimumFares {
  ride: number;
  delivery: number;
}
