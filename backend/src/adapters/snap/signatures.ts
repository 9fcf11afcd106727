import { createHmac, hash, sign, verify } from 'node:crypto';

import type { SignedNotification } from '../paymentGateway';

// The closing quote is optional, so that an unterminated string is matched in linear time.
const STRING_OR_WHITESPACE_PATTERN = /("(?:[^"\\]|\\.)*"?)|\s+/gs;

interface ServiceRequest {
  path: string;
  accessToken: string;
  body: string;
  timestamp: string;
}

/** Minifies the text itself: parsing and serializing it would change escapes such as `\/`. */
function hashBody(json: string): string {
  return hash('sha256', json.replace(STRING_OR_WHITESPACE_PATTERN, '$1'));
}

export function signTokenRequest(privateKey: string, clientId: string, timestamp: string): string {
  return sign('sha256', Buffer.from(`${clientId}|${timestamp}`), privateKey).toString('base64');
}

export function signServiceRequest(
  clientSecret: string,
  { path, accessToken, body, timestamp }: ServiceRequest,
): string {
  return createHmac('sha512', clientSecret)
    .update(`POST:${path}:${accessToken}:${hashBody(body)}:${timestamp}`)
    .digest('base64');
}

export function hasValidSignature(
  acquirerPublicKey: string,
  { path, rawBody, timestamp, signature }: SignedNotification,
): boolean {
  const signedData = Buffer.from(`POST:${path}:${hashBody(rawBody)}:${timestamp}`);
  return verify('sha256', signedData, acquirerPublicKey, Buffer.from(signature, 'base64'));
}
