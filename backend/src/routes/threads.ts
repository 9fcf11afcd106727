import { threadParamsSchema } from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { getCustomerThread, markThreadRead } from '../services/chat';
import { createMessageRouter } from './messages';

export function createThreadRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/:threadId', async (request, response) => {
    const { threadId } = threadParamsSchema.parse(request.params);
    response.json(await getCustomerThread(dependencies, request.callerId, threadId));
  });

  router.post('/:threadId/read', async (request, response) => {
    const { threadId } = threadParamsSchema.parse(request.params);
    await markThreadRead(dependencies, request.callerId, threadId);
    response.status(204).end();
  });

  router.use(createMessageRouter(dependencies, 'customer'));
  return router;
}
