import { SECOND_MS } from '@jekpas/contracts';
import axios, { HttpStatusCode } from 'axios';

import type { SmsSender } from './smsSender';

const TIMEOUT_MS = 5 * SECOND_MS;

export interface KannelConfig {
  /** The full URL of Kannel's `sendsms` interface. */
  url: string;
  username: string;
  password: string;
  senderId: string;
}

export function createKannelSmsSender({
  url,
  username,
  password,
  senderId,
}: KannelConfig): SmsSender {
  return {
    async sendSms(phone, text) {
      await axios.get(url, {
        params: new URLSearchParams({ username, password, from: senderId, to: phone, text }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
        validateStatus: (status) => status === HttpStatusCode.Accepted,
      });
    },
  };
}
