import { generateBearerToken, hashToken } from '../utils/tokens';
import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

export type ApiRole = 'partner' | 'school' | 'operator';

interface ApiTokenOwner {
  role: ApiRole;
  label: string;
  partnerId?: string;
  schoolId?: string;
}

export interface IssuedToken {
  id: string;
  token: string;
}

interface TokenSummary extends Pick<ApiTokenOwner, 'role' | 'label'> {
  id: string;
}

export async function findApiTokens(database: Queryable): Promise<TokenSummary[]> {
  const { rows } = await database.query<TokenSummary>(
    'SELECT id, role, label FROM api_tokens ORDER BY role, label',
  );
  return rows;
}

/** Returns false if no token has `tokenId`. */
export async function deleteApiToken(database: Queryable, tokenId: string): Promise<boolean> {
  const { rowCount } = await database.query('DELETE FROM api_tokens WHERE id = $1', [tokenId]);
  return rowCount === 1;
}

/** Only the token's hash is stored. */
export async function insertApiToken(
  database: Queryable,
  owner: ApiTokenOwner,
): Promise<IssuedToken> {
  const token = generateBearerToken();
  const result = await database.query<{ id: string }>(
    `INSERT INTO api_tokens (token_hash, role, label, partner_id, school_id)
     VALUES ($1, $2, $3, $4, $5) RETURNING id`,
    [hashToken(token), owner.role, owner.label, owner.partnerId, owner.schoolId],
  );
  return { id: getOnlyRow(result).id, token };
}

/** Returns the partner id, the school id or, for an operator, the token's own id. */
export async function findApiTokenOwnerId(
  database: Queryable,
  role: ApiRole,
  token: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ ownerId: string }>({
    name: 'find_api_token_owner_id',
    text: `SELECT coalesce(partner_id, school_id, id) AS "ownerId"
           FROM api_tokens WHERE token_hash = $1 AND role = $2`,
    values: [hashToken(token), role],
  });
  return rows[0]?.ownerId;
}
