import { sosInputSchema } from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { createSosAlert } from '../services/sos';

export function createSosRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const input = sosInputSchema.parse(request.body);
    response.status(201).json(await createSosAlert(dependencies, request.callerId, input));
  });

  return router;
}
