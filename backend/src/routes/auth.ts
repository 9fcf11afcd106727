import { codeRequestSchema, codeVerificationSchema } from '@jekpas/contracts';
import { Router } from 'express';

import type { Dependencies } from '../dependencies';
import { limitByIpAddress } from '../middleware/limitByIpAddress';
import { requireRole } from '../middleware/requireRole';
import { createSharedRateLimiter } from '../services/rateLimits';
import { endSession, sendSignInCode, verifySignInCode } from '../services/signIn';

const MAX_CODES_PER_PHONE_PER_HOUR = 10;
// A mobile carrier puts many customers behind one IP address.
const MAX_CODE_REQUESTS_PER_IP_PER_HOUR = 1000;
const MAX_VERIFICATIONS_PER_IP_PER_HOUR = 3000;

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();
  const phoneRateLimiter = createSharedRateLimiter(
    dependencies.database,
    'code_by_phone',
    MAX_CODES_PER_PHONE_PER_HOUR,
  );

  router.post(
    '/code',
    limitByIpAddress(dependencies, 'code_by_ip', MAX_CODE_REQUESTS_PER_IP_PER_HOUR),
    async (request, response) => {
      const { phone } = codeRequestSchema.parse(request.body);
      response.json(await sendSignInCode(dependencies, phoneRateLimiter, phone));
    },
  );

  router.post(
    '/verify',
    limitByIpAddress(dependencies, 'verify_by_ip', MAX_VERIFICATIONS_PER_IP_PER_HOUR),
    async (request, response) => {
      const verification = codeVerificationSchema.parse(request.body);
      response.json(await verifySignInCode(dependencies, phoneRateLimiter, verification));
    },
  );

  router.post('/sign-out', requireRole(dependencies, 'customer'), async (request, response) => {
    await endSession(dependencies, request.bearerToken);
    response.sendStatus(204);
  });

  return router;
}
