import { z } from 'zod';

import type { User } from './account';
import type { Timestamp } from './http';
import { SIGN_IN_CODE_LENGTH } from './limits';
import { phoneSchema } from './phone';

export const codeRequestSchema = z.object({ phone: phoneSchema });

export const codeVerificationSchema = z.object({
  phone: phoneSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d+$/)
    .length(SIGN_IN_CODE_LENGTH),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

/** Response of `POST /auth/code`. */
export interface CodeChallenge {
  phone: string;
  resendAt: Timestamp;
  expiresAt: Timestamp;
}

/** Response of `POST /auth/verify`. */
export interface Session {
  token: string;
  user: User;
}
