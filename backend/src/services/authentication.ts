import type { Dependencies } from '../dependencies';
import { findApiTokenOwnerId, type ApiRole } from '../models/apiTokens';
import { findSessionUserId } from '../models/sessions';
import { ApiError } from '../utils/apiError';

export type CallerRole = 'customer' | ApiRole;

/** Returns the id of the user, partner, school or operator that owns `token`. */
export async function authenticateToken(
  { database }: Dependencies,
  role: CallerRole,
  token: string,
): Promise<string> {
  const callerId =
    role === 'customer'
      ? await findSessionUserId(database, token)
      : await findApiTokenOwnerId(database, role, token);
  if (!callerId) throw new ApiError(401, 'unauthorized', `token is not valid for role ${role}`);
  return callerId;
}
