import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { listSchoolThreads } from '../services/schoolThreads';
import { createMessageRouter } from './messages';

export function createSchoolConsoleRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/threads', async (request, response) => {
    response.json({ items: await listSchoolThreads(dependencies, request.callerId) });
  });

  router.use('/threads', createMessageRouter(dependencies, 'school'));
  return router;
}
