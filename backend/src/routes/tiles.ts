import { SECOND_MS } from '@jekpas/contracts';
import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { MAP_STYLE } from '../services/mapStyle';
import { createTileLoader, TILE_TTL_MS } from '../services/tiles';

const MAX_REQUEST_ZOOM = 22;
const CACHE_CONTROL = `public, max-age=${TILE_TTL_MS / SECOND_MS}`;

const indexSchema = z.string().regex(/^\d+$/).transform(Number);
const tileParamsSchema = z
  .object({ z: indexSchema.pipe(z.number().max(MAX_REQUEST_ZOOM)), x: indexSchema, y: indexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

export function createTileRouter(dependencies: Dependencies): Router {
  const router = Router();
  const loadTile = createTileLoader(dependencies);
  // The default filter does not know that vector tiles are compressible.
  router.use(compression({ filter: () => true }));

  router.get('/style.json', (_request, response) => {
    response.set('Cache-Control', CACHE_CONTROL).json(MAP_STYLE);
  });

  router.get('/:z/:x/:y', async (request, response) => {
    const tile = await loadTile(tileParamsSchema.parse(request.params));
    response.set('Cache-Control', CACHE_CONTROL).type('mvt').send(tile);
  });

  return router;
}
