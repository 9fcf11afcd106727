import type { Pool } from 'pg';

import { insertApiToken } from '../../backend/src/models/apiTokens';

const TOKEN_LABEL = 'Simulator';
const INITIAL_RATING_COUNT = 200;

export interface PartnerProfile {
  /** Fixed, so that the partner finds its active order after a restart. */
  id: string;
  name: string;
  plate: string;
  rating: number;
}

/** More partners than one customer can have active orders. */
export const PARTNER_PROFILES: PartnerProfile[] = [
  { name: 'Budi Santoso', plate: 'L 4821 AB', rating: 4.9 },
  { name: 'Siti Rahmawati', plate: 'L 2937 KD', rating: 4.9 },
  { name: 'Agus Prasetyo', plate: 'W 6105 NC', rating: 4.8 },
  { name: 'Slamet Riyadi', plate: 'L 5570 TE', rating: 4.7 },
  { name: 'Dewi Lestari', plate: 'W 3348 PF', rating: 5 },
  { name: 'Joko Purnomo', plate: 'L 6912 GH', rating: 4.8 },
].map((profile, index) => ({ id: `00000000-0000-4000-8000-00000000000${index}`, ...profile }));

export async function deleteSimulatorTokens(database: Pool): Promise<void> {
  await database.query('DELETE FROM api_tokens WHERE label = $1', [TOKEN_LABEL]);
}

/** Creates the partner on first use. */
export async function issuePartnerToken(
  database: Pool,
  { id, name, plate, rating }: PartnerProfile,
): Promise<string> {
  await database.query(
    `INSERT INTO partners (id, name, plate, rating_count, star_total) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [id, name, plate, INITIAL_RATING_COUNT, Math.round(rating * INITIAL_RATING_COUNT)],
  );
  const { token } = await insertApiToken(database, {
    role: 'partner',
    label: TOKEN_LABEL,
    partnerId: id,
  });
  return token;
}

export async function issueSchoolToken(database: Pool, schoolId: string): Promise<string> {
  const { token } = await insertApiToken(database, {
    role: 'school',
    label: TOKEN_LABEL,
    schoolId,
  });
  return token;
}

export async function findSchoolIdsWithThreads(database: Pool): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT DISTINCT school_id AS id FROM threads WHERE school_id IS NOT NULL',
  );
  return rows.map((school) => school.id);
}
