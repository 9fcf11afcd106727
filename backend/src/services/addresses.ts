import { MAX_SAVED_ADDRESSES, type SavedAddress, type SavedAddressInput } from '@jekpas/contracts';

import type { Dependencies } from '../dependencies';
import { deleteAddress, insertAddress, selectAddresses, updateAddress } from '../models/addresses';
import { runTransaction } from '../models/transaction';
import { lockUser } from '../models/users';
import { createLimitError, createNotFoundError } from '../utils/apiError';

/** Most used first. */
export function listAddresses({ database }: Dependencies, userId: string): Promise<SavedAddress[]> {
  return selectAddresses(database, userId);
}

export function createAddress(
  { database }: Dependencies,
  userId: string,
  input: SavedAddressInput,
): Promise<SavedAddress> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const addresses = await selectAddresses(transaction, userId);
    if (addresses.length >= MAX_SAVED_ADDRESSES) {
      throw createLimitError('address_limit', 'Saved address', MAX_SAVED_ADDRESSES);
    }
    return insertAddress(transaction, userId, input);
  });
}

export async function replaceAddress(
  { database }: Dependencies,
  userId: string,
  addressId: string,
  input: SavedAddressInput,
): Promise<SavedAddress> {
  const address = await updateAddress(database, userId, addressId, input);
  if (!address) throw createNotFoundError('addressId', addressId);
  return address;
}

export async function removeAddress(
  { database }: Dependencies,
  userId: string,
  addressId: string,
): Promise<void> {
  const isDeleted = await deleteAddress(database, userId, addressId);
  if (!isDeleted) throw createNotFoundError('addressId', addressId);
}
