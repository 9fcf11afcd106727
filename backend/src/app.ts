import { SERVER_TIME_HEADER } from '@jekpas/contracts';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { Dependencies } from './dependencies';
import { handleErrors } from './middleware/handleErrors';
import { requireRole } from './middleware/requireRole';
import { createAddressRouter } from './routes/addresses';
import { createAuthRouter } from './routes/auth';
import { createChildRouter } from './routes/children';
import { createEmergencyContactRouter } from './routes/emergencyContacts';
import { createFeedbackRouter } from './routes/feedback';
import { createHealthRouter } from './routes/health';
import { createOperatorRouter } from './routes/operator';
import { createOrderRouter } from './routes/orders';
import { createPartnerRouter } from './routes/partner';
import { createPaymentNotificationRouter } from './routes/paymentNotifications';
import { createPlaceRouter } from './routes/places';
import { createProfileRouter } from './routes/profile';
import { createQuoteRouter } from './routes/quotes';
import { createSchoolConsoleRouter } from './routes/schoolConsole';
import { createSharedTripRouter } from './routes/sharedTrip';
import { createSosRouter } from './routes/sos';
import { createThreadRouter } from './routes/threads';
import { createTileRouter } from './routes/tiles';
import { createTripRouter } from './routes/trips';
import { ApiError } from './utils/apiError';

const MAX_JSON_BODY_SIZE = '32kb';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.settings.trustedProxyCount);
  app.set('etag', false);

  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, dependencies.clock.getNow().getTime());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });

  // The signature covers the raw body, so this router precedes the JSON parser.
  app.use(createPaymentNotificationRouter(dependencies));
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));

  app.use('/health', createHealthRouter(dependencies));
  app.use('/auth', createAuthRouter(dependencies));
  app.use('/tiles', createTileRouter(dependencies));
  app.use('/trip', createSharedTripRouter(dependencies));

  app.use('/partner', requireRole(dependencies, 'partner'), createPartnerRouter(dependencies));
  app.use('/school', requireRole(dependencies, 'school'), createSchoolConsoleRouter(dependencies));
  app.use('/operator', requireRole(dependencies, 'operator'), createOperatorRouter(dependencies));

  // Each requireRole has its own rate limiter, so other requests cannot use up the SOS allowance.
  app.use('/sos', requireRole(dependencies, 'customer'), createSosRouter(dependencies));

  app.use(requireRole(dependencies, 'customer'));
  app.use(createQuoteRouter(dependencies));
  app.use(createPlaceRouter(dependencies));
  app.use(createOrderRouter(dependencies));
  app.use(createTripRouter(dependencies));
  app.use('/threads', createThreadRouter(dependencies));
  app.use('/me', createProfileRouter(dependencies));
  app.use('/addresses', createAddressRouter(dependencies));
  app.use('/emergency-contacts', createEmergencyContactRouter(dependencies));
  app.use('/children', createChildRouter(dependencies));
  app.use('/feedback', createFeedbackRouter(dependencies));

  app.use((request) => {
    throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(handleErrors(dependencies.logger));
  return app;
}
