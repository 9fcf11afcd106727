import type { EmergencyContact, EmergencyContactInput } from '@jekpas/contracts';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  useCollection,
  useDeleteItem,
  useSaveItem,
  type DeleteMutation,
  type SaveMutation,
} from './collection';

const CONTACTS_PATH = '/emergency-contacts';

export function useEmergencyContacts(): UseQueryResult<EmergencyContact[]> {
  return useCollection(CONTACTS_PATH);
}

export function useSaveEmergencyContact(): SaveMutation<EmergencyContact, EmergencyContactInput> {
  return useSaveItem(CONTACTS_PATH);
}

export function useDeleteEmergencyContact(): DeleteMutation {
  return useDeleteItem(CONTACTS_PATH);
}
