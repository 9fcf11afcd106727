import type { SavedAddress, SavedAddressInput } from '@jekpas/contracts';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  useCollection,
  useDeleteItem,
  useSaveItem,
  type DeleteMutation,
  type SaveMutation,
} from './collection';

const ADDRESSES_PATH = '/addresses';

export function useAddresses(): UseQueryResult<SavedAddress[]> {
  return useCollection(ADDRESSES_PATH);
}

export function useSaveAddress(): SaveMutation<SavedAddress, SavedAddressInput> {
  return useSaveItem(ADDRESSES_PATH);
}

export function useDeleteAddress(): DeleteMutation {
  return useDeleteItem(ADDRESSES_PATH);
}
