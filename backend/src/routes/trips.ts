import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createTripRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
