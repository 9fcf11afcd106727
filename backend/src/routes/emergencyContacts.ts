import { Router } from 'express';

import type { Dependencies } from '../dependencies';

export function createEmergencyContactRouter(dependencies: Dependencies): Router {
  const router = Router();
  return router;
}
