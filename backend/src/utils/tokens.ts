import { hash, randomBytes } from 'node:crypto';

const BEARER_TOKEN_BYTES = 32;

export function generateBearerToken(): string {
  return randomBytes(BEARER_TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}
