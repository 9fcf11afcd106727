import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createOrderRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
