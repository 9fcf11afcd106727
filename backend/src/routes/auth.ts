import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
