import { childInputSchema } from '@jekpas/contracts';
import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { createChild, listChildren, removeChild, replaceChild } from '../services/children';

const childParamsSchema = z.object({ childId: z.uuid() });

export function createChildRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json({ items: await listChildren(dependencies, request.callerId) });
  });

  router.post('/', async (request, response) => {
    const input = childInputSchema.parse(request.body);
    response.status(201).json(await createChild(dependencies, request.callerId, input));
  });

  router.put('/:childId', async (request, response) => {
    const { childId } = childParamsSchema.parse(request.params);
    const input = childInputSchema.parse(request.body);
    response.json(await replaceChild(dependencies, request.callerId, childId, input));
  });

  router.delete('/:childId', async (request, response) => {
    const { childId } = childParamsSchema.parse(request.params);
    await removeChild(dependencies, request.callerId, childId);
    response.sendStatus(204);
  });

  return router;
}
