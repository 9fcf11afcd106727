import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Clock } from './adapters/clock';
import type { OperatorWebhook } from './adapters/operatorWebhook';
import type { PaymentGateway } from './adapters/paymentGateway';
import type { RoutingEngine } from './adapters/routingEngine';
import type { SmsSender } from './adapters/smsSender';

export interface Settings {
  databaseUrl: string;
  /** The origin of share links, without a trailing slash. */
  publicUrl: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** The HMAC key for sign-in codes, which are too short for a plain hash. */
  signInSecret: string;
}

/** Everything that differs between the production, dev and test entries. */
export interface Dependencies {
  settings: Settings;
  database: Pool;
  clock: Clock;
  logger: Logger;
  routingEngine: RoutingEngine;
  paymentGateway: PaymentGateway;
  smsSender: SmsSender;
  operatorWebhook: OperatorWebhook;
}
