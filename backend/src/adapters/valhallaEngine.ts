import type { Coordinates, Route } from '@jekpas/contracts';
import { Actor } from '@valhallajs/valhallajs';

import type { RoutingEngine } from './routingEngine';
import { createValhallaConfig } from './valhallaConfig';

const AVERAGE_METERS_PER_SECOND = 6;

/** Once any Actor is garbage-collected, calls on later ones fail. */
const retainedActors: Actor[] = [];

export async function createValhallaEngine(graphDirectory: string): Promise<RoutingEngine> {
  const actor = new Actor(createValhallaConfig(graphDirectory));
  retainedActors.push(actor);

  async function findRoute(pickup: Coordinates, dropoff: Coordinates): Promise<Route> {
    const { routes } = await actor.route({
      locations: [pickup, dropoff].map(({ lat, lng }) => ({ lat, lon: lng })),
      costing: 'motorcycle',
      costing_options: { motorcycle: { shortest: true, top_speed: 10 } },
      format: 'osrm',
      shape_format: 'polyline5',
    });
    const [{ distance, geometry, legs }] = routes;
    return {
      routeMeters: Math.round(distance),
      routePolyline: geometry,
      durationSeconds: Math.round(distance / AVERAGE_METERS_PER_SECOND),
      viaRoads: legs[0].summary.split(', ').filter(Boolean),
    };
  }

  return { findRoute };
}
