import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createPartnerRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
