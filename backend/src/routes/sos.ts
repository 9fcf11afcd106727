import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createSosRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
