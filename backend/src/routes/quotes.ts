import { quoteInputSchema } from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { calculateMinimumFares } from '../services/fares';
import { createQuote } from '../services/quotes';
import { listServiceAreas } from '../services/serviceAreas';

export function createQuoteRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/quote', async (request, response) => {
    const input = quoteInputSchema.parse(request.body);
    response.json(await createQuote(dependencies, request.callerId, input));
  });

  router.get('/service-areas', async (_request, response) => {
    response.json(await listServiceAreas(dependencies));
  });

  router.get('/minimum-fares', (_request, response) => {
    response.json(calculateMinimumFares());
  });

  return router;
}
