import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createFeedbackRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
