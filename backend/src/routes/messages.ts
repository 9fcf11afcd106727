import {
  messageInputSchema,
  messageListQuerySchema,
  threadParamsSchema,
  type SenderRole,
} from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { listMessages, sendMessage } from '../services/chat';

/** The chat routes that customers, partners and schools have in common. */
export function createMessageRouter(dependencies: Dependencies, role: SenderRole): Router {
  const router = Router();

  router.get('/:threadId/messages', async (request, response) => {
    const { threadId } = threadParamsSchema.parse(request.params);
    const { cursor } = messageListQuerySchema.parse(request.query);
    const viewer = { role, id: request.callerId };
    response.json(await listMessages(dependencies, viewer, threadId, cursor));
  });

  router.post('/:threadId/messages', async (request, response) => {
    const { threadId } = threadParamsSchema.parse(request.params);
    const input = messageInputSchema.parse(request.body);
    const sender = { role, id: request.callerId };
    const { message } = await sendMessage(dependencies, sender, threadId, input);
    response.status(201).json(message);
  });

  return router;
}
