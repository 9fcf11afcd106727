// Shares no signing code with the production adapter, so that each checks the other.
import { createHmac, generateKeyPairSync, hash, randomUUID, sign, verify } from 'node:crypto';

import type { Request } from 'express';

import type { SnapConfig } from '../../../backend/src/adapters/snap/snapClient';
import { REPLIES, type Reply } from './protocol';

const TOKEN_TTL_SECONDS = '900';

export interface Authenticator {
  credentials: Omit<SnapConfig, 'baseUrl' | 'merchantId'>;
  issueToken(request: Request): Reply;
  revokeTokens(): void;
  /** Returns the refusal of a service request, or undefined if its headers are valid. */
  findRefusal(request: Request): Reply | undefined;
  signNotification(path: string, minifiedBody: string, timestamp: string): string;
}

function generatePemKeyPair(): { publicKey: string; privateKey: string } {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

export function createAuthenticator(): Authenticator {
  const merchantKeys = generatePemKeyPair();
  const acquirerKeys = generatePemKeyPair();
  const accessTokens = new Set<string>();
  const externalIds = new Set<string>();
  const credentials = {
    clientId: 'test-client',
    clientSecret: randomUUID(),
    privateKey: merchantKeys.privateKey,
    acquirerPublicKey: acquirerKeys.publicKey,
    partnerId: 'test-partner',
    channelId: '95221',
  };

  return {
    credentials,

    issueToken(request) {
      const signedData = Buffer.from(`${credentials.clientId}|${request.get('X-TIMESTAMP')}`);
      const signature = Buffer.from(request.get('X-SIGNATURE') ?? '', 'base64');
      if (request.get('X-CLIENT-KEY') !== credentials.clientId) return REPLIES.invalidField;
      if (!verify('sha256', signedData, merchantKeys.publicKey, signature)) {
        return REPLIES.invalidSignature;
      }
      const accessToken = randomUUID();
      accessTokens.add(accessToken);
      return { ...REPLIES.success, fields: { accessToken, expiresIn: TOKEN_TTL_SECONDS } };
    },

    revokeTokens: () => accessTokens.clear(),

    findRefusal(request) {
      const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
      if (!accessTokens.has(accessToken)) return REPLIES.invalidToken;

      const bodyHash = hash('sha256', JSON.stringify(request.body));
      const expectedSignature = createHmac('sha512', credentials.clientSecret)
        .update(['POST', request.path, accessToken, bodyHash, request.get('X-TIMESTAMP')].join(':'))
        .digest('base64');
      if (request.get('X-SIGNATURE') !== expectedSignature) return REPLIES.invalidSignature;
      if (request.get('X-PARTNER-ID') !== credentials.partnerId) return REPLIES.invalidField;
      if (request.get('CHANNEL-ID') !== credentials.channelId) return REPLIES.invalidField;

      const externalId = request.get('X-EXTERNAL-ID') ?? '';
      if (!/^\d{1,36}$/.test(externalId)) return REPLIES.invalidField;
      if (externalIds.has(externalId)) return REPLIES.duplicate;
      externalIds.add(externalId);
      return undefined;
    },

    signNotification(path, minifiedBody, timestamp) {
      const signedText = ['POST', path, hash('sha256', minifiedBody), timestamp].join(':');
      return sign('sha256', Buffer.from(signedText), acquirerKeys.privateKey).toString('base64');
    },
  };
}
