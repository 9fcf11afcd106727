import type { MultiPolygon } from 'geojson';
import { z } from 'zod';

import { MAX_TEXT_LENGTH } from './limits';
import { createRequiredTextSchema, createTextSchema } from './text';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const placeSchema = coordinatesSchema.extend({
  label: createTextSchema(MAX_TEXT_LENGTH.placeLabel).default(''),
  nearbyName: createTextSchema(MAX_TEXT_LENGTH.placeLabel).optional(),
  landmarkNote: createTextSchema(MAX_TEXT_LENGTH.landmarkNote).default(''),
});
export type Place = z.infer<typeof placeSchema>;

export type TripPoint = 'pickup' | 'dropoff';

const numberParameterSchema = z.string().trim().min(1).transform(Number);

export const coordinatesQuerySchema = z.object({
  lat: numberParameterSchema.pipe(latitudeSchema),
  lng: numberParameterSchema.pipe(longitudeSchema),
});

/** Query string of `GET /places` and `GET /schools`. */
export const searchQuerySchema = coordinatesQuerySchema
  .partial()
  .extend({ q: createRequiredTextSchema(MAX_TEXT_LENGTH.searchQuery) })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    message: 'lat and lng must be given together',
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export type PlaceCategory =
  | 'street'
  | 'neighborhood'
  | 'mosque'
  | 'church'
  | 'temple'
  | 'school'
  | 'health'
  | 'market'
  | 'shop'
  | 'food'
  | 'transport'
  | 'office'
  | 'lodging'
  | 'park'
  | 'other';

/** A named place or street of the imported map. */
export interface MapPlace extends Coordinates {
  id: string;
  label: string;
  category: PlaceCategory;
  /** Tells equal labels apart: the street of a place, or a landmark near a street. */
  nearbyName: string | null;
  /** Straight-line distance from the request's position; null without one. */
  distanceMeters: number | null;
}

/** Response of `GET /places/nearby`. */
export interface NearbyPlaces {
  /** Nearest first, without streets. */
  items: MapPlace[];
  streetName: string | null;
  isInServiceArea: boolean;
}

export interface ServiceArea {
  id: string;
  name: string;
  polygon: MultiPolygon;
  /** A point inside `polygon`, where the map opens if the customer's position is unknown. */
  center: Coordinates;
  cashAllowed: boolean;
  maxKm: number;
}
