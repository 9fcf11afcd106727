import { emergencyContactInputSchema } from '@jekpas/contracts';
import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import {
  createEmergencyContact,
  listEmergencyContacts,
  removeEmergencyContact,
  replaceEmergencyContact,
} from '../services/emergencyContacts';

const contactParamsSchema = z.object({ contactId: z.uuid().toLowerCase() });

export function createEmergencyContactRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json({ items: await listEmergencyContacts(dependencies, request.callerId) });
  });

  router.post('/', async (request, response) => {
    const input = emergencyContactInputSchema.parse(request.body);
    response.status(201).json(await createEmergencyContact(dependencies, request.callerId, input));
  });

  router.put('/:contactId', async (request, response) => {
    const { contactId } = contactParamsSchema.parse(request.params);
    const input = emergencyContactInputSchema.parse(request.body);
    response.json(await replaceEmergencyContact(dependencies, request.callerId, contactId, input));
  });

  router.delete('/:contactId', async (request, response) => {
    const { contactId } = contactParamsSchema.parse(request.params);
    await removeEmergencyContact(dependencies, request.callerId, contactId);
    response.sendStatus(204);
  });

  return router;
}
