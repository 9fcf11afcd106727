import type { Pool } from 'pg';

import { deleteApiToken, insertApiToken, type IssuedToken } from '../models/apiTokens';
import { findPartnerId, insertPartner } from '../models/partners';
import { findSchoolName, updateSchoolChat } from '../models/schools';
import { createNotFoundError } from '../utils/apiError';

/** A partner with the same name and plate gets another token, and so keeps their rating. */
export async function issuePartnerToken(
  database: Pool,
  name: string,
  plate: string,
): Promise<IssuedToken> {
  const partnerId =
    (await findPartnerId(database, name, plate)) ?? (await insertPartner(database, name, plate));
  return insertApiToken(database, { role: 'partner', label: `${name} (${plate})`, partnerId });
}

export async function issueSchoolToken(database: Pool, schoolId: string): Promise<IssuedToken> {
  const label = await findSchoolName(database, schoolId);
  if (!label) throw createNotFoundError('schoolId', schoolId);
  return insertApiToken(database, { role: 'school', label, schoolId });
}

export async function revokeApiToken(database: Pool, tokenId: string): Promise<void> {
  if (!(await deleteApiToken(database, tokenId))) throw createNotFoundError('tokenId', tokenId);
}

export async function setSchoolChat(
  database: Pool,
  schoolId: string,
  isEnabled: boolean,
): Promise<void> {
  if (!(await updateSchoolChat(database, schoolId, isEnabled)))
    throw createNotFoundError('schoolId', schoolId);
}
