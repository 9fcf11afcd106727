import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createQuoteRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
