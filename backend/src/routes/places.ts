import { coordinatesQuerySchema, searchQuerySchema } from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getNearbyPlaces, searchPlaces, searchSchools } from '../services/places';

export function createPlaceRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/places', async (request, response) => {
    const query = searchQuerySchema.parse(request.query);
    response.json(await searchPlaces(dependencies, query));
  });

  router.get('/places/nearby', async (request, response) => {
    const position = coordinatesQuerySchema.parse(request.query);
    response.json(await getNearbyPlaces(dependencies, position));
  });

  router.get('/schools', async (request, response) => {
    const query = searchQuerySchema.parse(request.query);
    response.json(await searchSchools(dependencies, query));
  });

  return router;
}
