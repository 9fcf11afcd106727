import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { listFeedback } from '../services/feedback';
import { listUnsettledRefunds } from '../services/refunds';
import { handleSosAlert, listSosReports } from '../services/sos';

const pageQuerySchema = z.object({ cursor: z.uuid().optional() });
const alertListQuerySchema = pageQuerySchema.extend({ handled: z.stringbool().optional() });
const alertParamsSchema = z.object({ alertId: z.uuid() });

export function createOperatorRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/sos-alerts', async (request, response) => {
    const filter = alertListQuerySchema.parse(request.query);
    response.json(await listSosReports(dependencies, filter));
  });

  router.post('/sos-alerts/:alertId/handle', async (request, response) => {
    const { alertId } = alertParamsSchema.parse(request.params);
    response.json(await handleSosAlert(dependencies, alertId));
  });

  router.get('/feedback', async (request, response) => {
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listFeedback(dependencies, cursor));
  });

  router.get('/unsettled-refunds', async (_request, response) => {
    response.json({ items: await listUnsettledRefunds(dependencies) });
  });

  return router;
}
