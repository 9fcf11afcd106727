import { feedbackInputSchema } from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { createFeedback } from '../services/feedback';

export function createFeedbackRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const input = feedbackInputSchema.parse(request.body);
    response.status(201).json(await createFeedback(dependencies, request.callerId, input));
  });

  return router;
}
