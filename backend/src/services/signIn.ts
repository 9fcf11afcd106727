import { createHmac, randomInt } from 'node:crypto';

import {
  MAX_SIGN_IN_ATTEMPTS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_LOCK_DURATION_MS,
  SIGN_IN_RESEND_DELAY_MS,
  type CodeChallenge,
  type CodeVerification,
  type Session,
} from '@jekpas/contracts';
import { addMilliseconds, subDays } from 'date-fns';
import type { RateLimiterAbstract } from 'rate-limiter-flexible';

import type { Dependencies, Settings } from '../dependencies';
import { deleteSession, insertSession } from '../models/sessions';
import {
  deleteChallenge,
  deleteChallengesRequestedBefore,
  findChallengeForUpdate,
  incrementWrongCodeCount,
  lockOutPhone,
  updateCode,
  updateResendTime,
  upsertChallenge,
} from '../models/signInChallenges';
import { runTransaction, type Transaction } from '../models/transaction';
import { upsertUser } from '../models/users';
import { ApiError } from '../utils/apiError';
import { consumeRateLimit } from './rateLimits';

const CHALLENGE_RETENTION_DAYS = 1;

function calculateHmac({ signInSecret }: Settings, text: string): string {
  return createHmac('sha256', signInSecret).update(text).digest('base64url');
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function createPhoneLockedError(lockedUntil: Date): ApiError {
  const retryAt = lockedUntil.toISOString();
  const message = `phone is locked until ${retryAt} after ${MAX_SIGN_IN_ATTEMPTS} wrong codes`;
  return new ApiError(429, 'phone_locked', message, { retryAt });
}

/** Returns the end of the new delay. Of several concurrent calls, one succeeds. */
async function startResendDelay(
  transaction: Transaction,
  phoneHash: string,
  now: Date,
): Promise<Date> {
  const { lockedUntil, resendAt } = await upsertChallenge(transaction, phoneHash, now);
  if (lockedUntil && lockedUntil > now) throw createPhoneLockedError(lockedUntil);
  if (resendAt && resendAt > now) {
    const retryAt = resendAt.toISOString();
    const message = `code cannot be resent before ${retryAt}`;
    throw new ApiError(429, 'code_resend_too_soon', message, { retryAt });
  }

  const nextResendAt = addMilliseconds(now, SIGN_IN_RESEND_DELAY_MS);
  await updateResendTime(transaction, phoneHash, nextResendAt);
  return nextResendAt;
}

async function sendCodeSms(
  { smsSender, logger }: Dependencies,
  phone: string,
  code: string,
): Promise<void> {
  const ttlMinutes = SIGN_IN_CODE_TTL_MS / MINUTE_MS;
  const text = `Kode masuk Jekpas: ${code}. Berlaku ${ttlMinutes} menit. Jangan berikan kode ini kepada siapa pun.`;
  try {
    await smsSender.sendSms(phone, text);
  } catch (error) {
    logger.warn({ err: error }, 'SMS gateway did not accept a sign-in code');
    throw new ApiError(502, 'sms_failed', 'SMS gateway did not accept the message');
  }
}

/** If no SMS is sent, the previous code stays valid and no resend delay applies. */
export async function sendSignInCode(
  dependencies: Dependencies,
  phoneRateLimiter: RateLimiterAbstract,
  phone: string,
): Promise<CodeChallenge> {
  const { database, clock, settings } = dependencies;
  const now = clock.getNow();
  const phoneHash = calculateHmac(settings, phone);
  const resendAt = await runTransaction(database, (transaction) =>
    startResendDelay(transaction, phoneHash, now),
  );

  const code = generateCode();
  try {
    await consumeRateLimit(phoneRateLimiter, phoneHash, clock);
    await sendCodeSms(dependencies, phone, code);
  } catch (error) {
    await updateResendTime(database, phoneHash, null);
    await phoneRateLimiter.reward(phoneHash);
    throw error;
  }

  const expiresAt = addMilliseconds(now, SIGN_IN_CODE_TTL_MS);
  await updateCode(database, phoneHash, calculateHmac(settings, phone + code), expiresAt);
  return { phone, resendAt: resendAt.toISOString(), expiresAt: expiresAt.toISOString() };
}

/** Returns the error instead of throwing it, because a rollback would discard the count. */
async function recordWrongCode(
  transaction: Transaction,
  phoneHash: string,
  wrongCodeCount: number,
  now: Date,
): Promise<ApiError> {
  const attemptsLeft = MAX_SIGN_IN_ATTEMPTS - wrongCodeCount;
  if (attemptsLeft > 0) {
    await incrementWrongCodeCount(transaction, phoneHash);
    const message = `code is incorrect, attemptsLeft ${attemptsLeft}`;
    return new ApiError(422, 'code_incorrect', message, { attemptsLeft });
  }

  const lockedUntil = addMilliseconds(now, SIGN_IN_LOCK_DURATION_MS);
  await lockOutPhone(transaction, phoneHash, lockedUntil);
  return createPhoneLockedError(lockedUntil);
}

/** Creates the user on the first sign-in of `phone`. */
export async function verifySignInCode(
  { database, clock, settings }: Dependencies,
  phoneRateLimiter: RateLimiterAbstract,
  { phone, code }: CodeVerification,
): Promise<Session> {
  const now = clock.getNow();
  const phoneHash = calculateHmac(settings, phone);

  const result = await runTransaction(database, async (transaction) => {
    const challenge = await findChallengeForUpdate(transaction, phoneHash);
    if (challenge?.lockedUntil && challenge.lockedUntil > now) {
      throw createPhoneLockedError(challenge.lockedUntil);
    }
    if (!challenge?.expiresAt || challenge.expiresAt <= now) {
      throw new ApiError(422, 'code_expired', 'phone has no unexpired code');
    }
    if (challenge.codeHash !== calculateHmac(settings, phone + code)) {
      return recordWrongCode(transaction, phoneHash, challenge.wrongCodeCount + 1, now);
    }

    await deleteChallenge(transaction, phoneHash);
    const user = await upsertUser(transaction, phone, now);
    return { token: await insertSession(transaction, user.id, now), user };
  });
  if (result instanceof ApiError) throw result;

  // The limit protects a number's owner from unrequested messages, and the owner has just answered.
  await phoneRateLimiter.delete(phoneHash);
  return result;
}

export async function endSession({ database }: Dependencies, token: string): Promise<void> {
  await deleteSession(database, token);
}

export async function deleteStaleChallenges({ database, clock }: Dependencies): Promise<void> {
  const cutoffTime = subDays(clock.getNow(), CHALLENGE_RETENTION_DAYS);
  await deleteChallengesRequestedBefore(database, cutoffTime);
}
