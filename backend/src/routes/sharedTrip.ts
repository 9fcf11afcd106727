import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createSharedTripRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
