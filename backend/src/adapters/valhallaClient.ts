import type { Coordinates } from '@jekpas/contracts';
import { Actor } from '@valhallajs/valhallajs';

import { createValhallaConfig } from './valhallaConfig';

export const NO_ROAD_ERROR_CODE = 171;
export const NO_PATH_ERROR_CODE = 442;

/**
 * The graph holds only what a motorcycle may use, all as service roads, so any costing is legal.
 * `auto` can price by distance alone and keep a tight A* heuristic, which `shortest` cannot: these
 * options cost 0.372 per metre (0.85 / 16 × service_factor) against an estimate of 0.36
 * (3.6 / fixed_speed). A service_factor under 6.8 would miss the shortest route.
 */
const COSTING_OPTIONS = { use_distance: 1, fixed_speed: 10, service_factor: 7 };

/** The binding keys its state by an Actor's address, which garbage collection would reuse. */
const retainedActors: Actor[] = [];

export interface TripQuery {
  pickup: Coordinates;
  dropoff: Coordinates;
  /** Forbids entering a private road. Leaving one stays possible. */
  excludesPrivateRoads?: boolean;
  /** Lets each pin also snap to its nearest edge that connects to this many junctions. */
  minReachability?: number;
}

/** Lengths are in kilometres. The graph has no toll roads: its toll flag marks private roads. */
export interface ValhallaTrip {
  summary: { length: number; has_toll: boolean };
  /** Encoded polyline, precision 6. */
  shape: string;
}

export interface ValhallaClient {
  requestTrip(query: TripQuery): Promise<ValhallaTrip>;
  hasRoadNearby(point: Coordinates): Promise<boolean>;
}

export function createValhallaClient(graphDirectory: string): ValhallaClient {
  const actor = new Actor(createValhallaConfig(graphDirectory));
  retainedActors.push(actor);

  return {
    async requestTrip({ pickup, dropoff, excludesPrivateRoads = false, minReachability = 0 }) {
      const { trip } = await actor.route({
        locations: [pickup, dropoff].map(({ lat, lng }) => ({
          lat,
          lon: lng,
          minimum_reachability: minReachability,
        })),
        costing: 'auto',
        costing_options: {
          auto: { ...COSTING_OPTIONS, exclude_tolls: excludesPrivateRoads },
        },
        directions_type: 'none',
      });
      return trip.legs[0];
    },

    async hasRoadNearby({ lat, lng }) {
      const matches = await actor.locate({ locations: [{ lat, lon: lng }], costing: 'auto' });
      return matches[0].edges?.length > 0;
    },
  };
}

export function hasErrorCode(error: unknown, code: number): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
