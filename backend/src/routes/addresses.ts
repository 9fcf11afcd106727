import { savedAddressInputSchema } from '@jekpas/contracts';
import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { createAddress, listAddresses, removeAddress, replaceAddress } from '../services/addresses';

const addressParamsSchema = z.object({ addressId: z.uuid() });

export function createAddressRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json({ items: await listAddresses(dependencies, request.callerId) });
  });

  router.post('/', async (request, response) => {
    const input = savedAddressInputSchema.parse(request.body);
    response.status(201).json(await createAddress(dependencies, request.callerId, input));
  });

  router.put('/:addressId', async (request, response) => {
    const { addressId } = addressParamsSchema.parse(request.params);
    const input = savedAddressInputSchema.parse(request.body);
    response.json(await replaceAddress(dependencies, request.callerId, addressId, input));
  });

  router.delete('/:addressId', async (request, response) => {
    const { addressId } = addressParamsSchema.parse(request.params);
    await removeAddress(dependencies, request.callerId, addressId);
    response.sendStatus(204);
  });

  return router;
}
