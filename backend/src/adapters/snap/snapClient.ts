import { randomBytes } from 'node:crypto';

import { SECOND_MS } from '@jekpas/contracts';
import axios from 'axios';
import { addSeconds } from 'date-fns';
import type { ZodType } from 'zod';

import type { Clock } from '../clock';
import { PaymentGatewayError } from '../paymentGateway';
import {
  formatTimestamp,
  responseSchema,
  tokenResponseSchema,
  type SnapResponse,
} from './messages';
import { signServiceRequest, signTokenRequest } from './signatures';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const INVALID_TOKEN_CODE_PATTERN = /^401\d\d01$/;

export interface SnapConfig {
  /** The URL that precedes `/v1.0`. */
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  /** Our RSA key in PEM format; it signs token requests. */
  privateKey: string;
  /** The acquirer's RSA key in PEM format; it verifies notifications. */
  acquirerPublicKey: string;
  partnerId: string;
  merchantId: string;
  channelId: string;
  timeoutMs?: number;
}

interface AccessToken {
  value: string;
  expiresAt: Date;
}

export interface SnapClient {
  /** Sends a signed request. It also resolves with a refusal: see `parseSuccess`. */
  post(path: string, body: object): Promise<SnapResponse>;
}

/** @throws PaymentGatewayError if `response` is a refusal or does not match `schema`. */
export function parseSuccess<Output>(response: SnapResponse, schema: ZodType<Output>): Output {
  const { responseCode, responseMessage } = response;
  if (!responseCode.startsWith('200')) {
    throw new PaymentGatewayError(`responseCode ${responseCode}: ${responseMessage}`);
  }
  const result = schema.safeParse(response);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new PaymentGatewayError(`responseCode ${responseCode} has invalid fields: ${fields}`);
}

export function createSnapClient(config: SnapConfig, clock: Clock): SnapClient {
  const { timeoutMs = DEFAULT_TIMEOUT_MS } = config;
  const http = axios.create({
    baseURL: config.baseUrl,
    headers: { 'Content-Type': 'application/json' },
    maxRedirects: 0,
    validateStatus: null,
  });
  let cachedToken: AccessToken | undefined;
  let tokenRequest: Promise<AccessToken> | undefined;

  async function sendRequest(
    path: string,
    body: string,
    headers: Record<string, string>,
  ): Promise<SnapResponse> {
    const signal = AbortSignal.timeout(timeoutMs);
    const response = await http.post(path, body, { headers, signal }).catch((error: Error) => {
      // An axios error holds the request's credentials, so it is not passed on as the cause.
      const reason = signal.aborted ? `timeout of ${timeoutMs} ms exceeded` : error.message;
      throw new PaymentGatewayError(`POST ${path} failed: ${reason}`);
    });
    const result = responseSchema.safeParse(response.data);
    if (result.success) return result.data;
    throw new PaymentGatewayError(`POST ${path} returned ${response.status} without responseCode`);
  }

  async function requestAccessToken(): Promise<AccessToken> {
    const now = clock.getNow();
    const timestamp = formatTimestamp(now);
    const body = JSON.stringify({ grantType: 'client_credentials' });
    const response = await sendRequest('/v1.0/access-token/b2b', body, {
      'X-CLIENT-KEY': config.clientId,
      'X-TIMESTAMP': timestamp,
      'X-SIGNATURE': signTokenRequest(config.privateKey, config.clientId, timestamp),
    });
    const { accessToken, expiresIn } = parseSuccess(response, tokenResponseSchema);
    return { value: accessToken, expiresAt: addSeconds(now, expiresIn) };
  }

  /** Concurrent calls share one token request. */
  async function getAccessToken(): Promise<string> {
    if (cachedToken && clock.getNow() < cachedToken.expiresAt) return cachedToken.value;
    tokenRequest ??= requestAccessToken().finally(() => {
      tokenRequest = undefined;
    });
    cachedToken = await tokenRequest;
    return cachedToken.value;
  }

  async function sendServiceRequest(path: string, body: string): Promise<SnapResponse> {
    const accessToken = await getAccessToken();
    const timestamp = formatTimestamp(clock.getNow());
    const { pathname } = new URL(http.getUri({ url: path }));
    const request = { path: pathname, accessToken, body, timestamp };
    return sendRequest(path, body, {
      Authorization: `Bearer ${accessToken}`,
      'X-TIMESTAMP': timestamp,
      'X-PARTNER-ID': config.partnerId,
      'X-EXTERNAL-ID': randomBytes(8).readBigUInt64BE().toString(),
      'CHANNEL-ID': config.channelId,
      'X-SIGNATURE': signServiceRequest(config.clientSecret, request),
    });
  }

  return {
    async post(path, body) {
      const json = JSON.stringify(body);
      const response = await sendServiceRequest(path, json);
      if (!INVALID_TOKEN_CODE_PATTERN.test(response.responseCode)) return response;
      cachedToken = undefined;
      return sendServiceRequest(path, json);
    },
  };
}
