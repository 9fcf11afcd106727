import type { Coordinates } from '@jekpas/contracts';
import { Actor } from '@valhallajs/valhallajs';

import { createValhallaConfig } from './valhallaConfig';

export const NO_ROAD_ERROR_CODE = 171;
export const NO_PATH_ERROR_CODE = 442;

/** With `shortest`, top_speed only scales the A* heuristic, and its minimum prunes the most. */
const COSTING_OPTIONS = { shortest: true, top_speed: 10 };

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
  maneuvers: { street_names?: string[]; length: number }[];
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
        costing: 'motorcycle',
        costing_options: {
          motorcycle: { ...COSTING_OPTIONS, exclude_tolls: excludesPrivateRoads },
        },
        directions_type: 'maneuvers',
      });
      return trip.legs[0];
    },

    async hasRoadNearby({ lat, lng }) {
      const matches = await actor.locate({ locations: [{ lat, lon: lng }], costing: 'motorcycle' });
      return matches[0].edges?.length > 0;
    },
  };
}

export function hasErrorCode(error: unknown, code: number): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
