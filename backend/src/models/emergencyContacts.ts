import type { EmergencyContact, EmergencyContactInput } from '@jekpas/contracts';

import { getOnlyRow } from './rows';
import type { Queryable } from './transaction';

const CONTACT_COLUMNS = 'id, name, phone, relation';

export async function selectEmergencyContacts(
  database: Queryable,
  userId: string,
): Promise<EmergencyContact[]> {
  const { rows } = await database.query<EmergencyContact>(
    `SELECT ${CONTACT_COLUMNS} FROM emergency_contacts WHERE user_id = $1 ORDER BY sequence_number`,
    [userId],
  );
  return rows;
}

export async function insertEmergencyContact(
  database: Queryable,
  userId: string,
  { name, phone, relation }: EmergencyContactInput,
): Promise<EmergencyContact> {
  const result = await database.query<EmergencyContact>(
    `INSERT INTO emergency_contacts (user_id, name, phone, relation) VALUES ($1, $2, $3, $4)
     RETURNING ${CONTACT_COLUMNS}`,
    [userId, name, phone, relation],
  );
  return getOnlyRow(result);
}

export async function updateEmergencyContact(
  database: Queryable,
  contactId: string,
  { name, phone, relation }: EmergencyContactInput,
): Promise<EmergencyContact> {
  const result = await database.query<EmergencyContact>(
    `UPDATE emergency_contacts SET name = $2, phone = $3, relation = $4 WHERE id = $1
     RETURNING ${CONTACT_COLUMNS}`,
    [contactId, name, phone, relation],
  );
  return getOnlyRow(result);
}

/** Returns false if the user has no such contact. */
export async function deleteEmergencyContact(
  database: Queryable,
  userId: string,
  contactId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM emergency_contacts WHERE user_id = $1 AND id = $2',
    [userId, contactId],
  );
  return rowCount === 1;
}
