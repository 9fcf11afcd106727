import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createThreadRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
