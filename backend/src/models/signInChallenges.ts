import { getOnlyRow } from './rows';
import type { Queryable, Transaction } from './transaction';

export interface SignInChallenge {
  codeHash: string | null;
  expiresAt: Date | null;
  resendAt: Date | null;
  wrongCodeCount: number;
  lockedUntil: Date | null;
}

const CHALLENGE_COLUMNS = `code_hash AS "codeHash", expires_at AS "expiresAt",
  resend_at AS "resendAt", wrong_code_count AS "wrongCodeCount", locked_until AS "lockedUntil"`;

/** The row stays locked until `transaction` ends. */
export async function upsertChallenge(
  transaction: Transaction,
  phoneHash: string,
  now: Date,
): Promise<SignInChallenge> {
  const result = await transaction.query<SignInChallenge>(
    `INSERT INTO sign_in_challenges (phone_hash, requested_at) VALUES ($1, $2)
     ON CONFLICT (phone_hash) DO UPDATE SET requested_at = excluded.requested_at
     RETURNING ${CHALLENGE_COLUMNS}`,
    [phoneHash, now],
  );
  return getOnlyRow(result);
}

export async function findChallengeForUpdate(
  transaction: Transaction,
  phoneHash: string,
): Promise<SignInChallenge | undefined> {
  const { rows } = await transaction.query<SignInChallenge>(
    `SELECT ${CHALLENGE_COLUMNS} FROM sign_in_challenges WHERE phone_hash = $1 FOR UPDATE`,
    [phoneHash],
  );
  return rows[0];
}

export async function updateResendTime(
  database: Queryable,
  phoneHash: string,
  resendAt: Date | null,
): Promise<void> {
  await database.query('UPDATE sign_in_challenges SET resend_at = $2 WHERE phone_hash = $1', [
    phoneHash,
    resendAt,
  ]);
}

export async function updateCode(
  database: Queryable,
  phoneHash: string,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE sign_in_challenges SET code_hash = $2, expires_at = $3 WHERE phone_hash = $1',
    [phoneHash, codeHash, expiresAt],
  );
}

export async function incrementWrongCodeCount(
  database: Queryable,
  phoneHash: string,
): Promise<void> {
  await database.query(
    'UPDATE sign_in_challenges SET wrong_code_count = wrong_code_count + 1 WHERE phone_hash = $1',
    [phoneHash],
  );
}

/** Also discards the code and the count, so that sign-in starts afresh after `lockedUntil`. */
export async function lockOutPhone(
  database: Queryable,
  phoneHash: string,
  lockedUntil: Date,
): Promise<void> {
  await database.query(
    `UPDATE sign_in_challenges
     SET locked_until = $2, wrong_code_count = 0, code_hash = NULL, expires_at = NULL
     WHERE phone_hash = $1`,
    [phoneHash, lockedUntil],
  );
}

export async function deleteChallenge(database: Queryable, phoneHash: string): Promise<void> {
  await database.query('DELETE FROM sign_in_challenges WHERE phone_hash = $1', [phoneHash]);
}

export async function deleteChallengesRequestedBefore(
  database: Queryable,
  cutoffTime: Date,
): Promise<void> {
  await database.query('DELETE FROM sign_in_challenges WHERE requested_at < $1', [cutoffTime]);
}
