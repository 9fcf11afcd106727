import { profileInputSchema } from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { deleteAccount, getProfile, updateProfile } from '../services/profile';

export function createProfileRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await getProfile(dependencies, request.callerId));
  });

  router.patch('/', async (request, response) => {
    const input = profileInputSchema.parse(request.body);
    response.json(await updateProfile(dependencies, request.callerId, input));
  });

  router.delete('/', async (request, response) => {
    await deleteAccount(dependencies, request.callerId);
    response.sendStatus(204);
  });

  return router;
}
