import { SECOND_MS } from '@jekpas/contracts';
import axios from 'axios';

import type { OperatorWebhook } from './operatorWebhook';

const TIMEOUT_MS = 5 * SECOND_MS;

/** Credentials in `url` are sent as HTTP Basic authentication. */
export function createHttpOperatorWebhook(url: string): OperatorWebhook {
  return {
    async postEvent(event) {
      // A redirect, such as one to a login page, must not count as an acknowledgement.
      await axios.post(url, event, { maxRedirects: 0, signal: AbortSignal.timeout(TIMEOUT_MS) });
    },
  };
}
