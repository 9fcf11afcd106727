import express, { Router } from 'express';

import { NOTIFICATION_ACKNOWLEDGEMENT, NOTIFICATION_PATH } from '../adapters/snap/snapGateway';
import type { Dependencies } from '../dependencies';
import { handlePaymentNotification } from '../services/paymentReports';

const MAX_NOTIFICATION_SIZE = '32kb';

export function createPaymentNotificationRouter(dependencies: Dependencies): Router {
  const router = Router();
  const readRawBody = express.text({ type: '*/*', limit: MAX_NOTIFICATION_SIZE });

  router.post(NOTIFICATION_PATH, readRawBody, async (request, response) => {
    await handlePaymentNotification(dependencies, {
      path: request.path,
      timestamp: request.get('X-TIMESTAMP') ?? '',
      signature: request.get('X-SIGNATURE') ?? '',
      rawBody: request.body ?? '',
    });
    response.json(NOTIFICATION_ACKNOWLEDGEMENT);
  });

  return router;
}
