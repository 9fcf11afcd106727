import type { CodeChallenge, CodeVerification, Session, Timestamp } from '@jekpas/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendJson } from './client';
import { getErrorDetails, hasErrorCode } from './errors';

async function requestCode(phone: string): Promise<Timestamp> {
  try {
    const challenge = await sendJson<CodeChallenge>('POST', '/auth/code', { phone });
    return challenge.resendAt;
  } catch (error) {
    // The code that was sent under a minute ago is still valid.
    const { retryAt } = getErrorDetails(error);
    if (hasErrorCode(error, 'code_resend_too_soon') && retryAt) return retryAt;
    throw error;
  }
}

/** Takes the phone number. Its result is the time from which the code can be resent. */
export function useRequestCode(): UseMutationResult<Timestamp, Error, string> {
  return useMutation({ mutationFn: requestCode });
}

export function useVerifyCode(
  onVerified: (session: Session) => Promise<void>,
): UseMutationResult<Session, Error, CodeVerification> {
  return useMutation({
    mutationFn: (verification) => sendJson<Session>('POST', '/auth/verify', verification),
    onSuccess: (session) => onVerified(session),
  });
}

/** A failure is ignored: signing out must work offline, and the phone's token is erased anyway. */
export function revokeSession(): void {
  sendJson('POST', '/auth/sign-out').catch(() => undefined);
}
