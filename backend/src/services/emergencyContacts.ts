import {
  MAX_EMERGENCY_CONTACTS,
  type EmergencyContact,
  type EmergencyContactInput,
} from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import {
  deleteEmergencyContact,
  insertEmergencyContact,
  selectEmergencyContacts,
  updateEmergencyContact,
} from '../models/emergencyContacts';
import { runTransaction } from '../models/transaction';
import { lockUser } from '../models/users';
import { ApiError, createLimitError, createNotFoundError } from '../utils/apiError';

function assertPhoneIsUnused(contacts: EmergencyContact[], phone: string): void {
  const duplicate = contacts.find((contact) => contact.phone === phone);
  if (duplicate) {
    const message = `phone already belongs to contactId ${duplicate.id}`;
    throw new ApiError(409, 'emergency_contact_duplicate', message);
  }
}

export function listEmergencyContacts(
  { database }: Dependencies,
  userId: string,
): Promise<EmergencyContact[]> {
  return selectEmergencyContacts(database, userId);
}

export function createEmergencyContact(
  { database }: Dependencies,
  userId: string,
  input: EmergencyContactInput,
): Promise<EmergencyContact> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const contacts = await selectEmergencyContacts(transaction, userId);
    if (contacts.length >= MAX_EMERGENCY_CONTACTS) {
      throw createLimitError('emergency_contact_limit', 'Contact', MAX_EMERGENCY_CONTACTS);
    }
    assertPhoneIsUnused(contacts, input.phone);
    return insertEmergencyContact(transaction, userId, input);
  });
}

export function replaceEmergencyContact(
  { database }: Dependencies,
  userId: string,
  contactId: string,
  input: EmergencyContactInput,
): Promise<EmergencyContact> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const contacts = await selectEmergencyContacts(transaction, userId);
    const contact = contacts.find(({ id }) => id === contactId);
    if (!contact) throw createNotFoundError('contactId', contactId);
    if (input.phone !== contact.phone) assertPhoneIsUnused(contacts, input.phone);
    return updateEmergencyContact(transaction, contactId, input);
  });
}

export async function removeEmergencyContact(
  { database }: Dependencies,
  userId: string,
  contactId: string,
): Promise<void> {
  const isDeleted = await deleteEmergencyContact(database, userId, contactId);
  if (!isDeleted) throw createNotFoundError('contactId', contactId);
}
