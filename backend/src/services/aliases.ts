import type { SenderRole } from '@jekpas/contracts';

import type { StoredThread } from '../models/threads';
import { maskPhoneNumbers } from '../utils/phoneMasking';

// Only partners and school staff read these two, so they are in Indonesian.
export const UNNAMED_CUSTOMER_ALIAS = 'Pelanggan';
const PARENT_ALIAS = 'Orang tua';

// Letters only, since a profile name can contain a phone number.
const FIRST_NAME_PATTERN = /\p{Letter}[\p{Letter}\p{Mark}'’.-]*/u;

export function getCustomerAlias(customerName: string): string {
  return customerName.match(FIRST_NAME_PATTERN)?.[0] ?? UNNAMED_CUSTOMER_ALIAS;
}

export function getParentAlias(childNickname: string): string {
  return `${PARENT_ALIAS} ${maskParentText(childNickname)}`;
}

/** Masks a field of the child record for the school. */
export function maskParentText(text: string): string {
  return maskPhoneNumbers(text, PARENT_ALIAS);
}

/** Returns the name under which `role` appears to the other side of `thread`. */
export function getThreadAlias(thread: StoredThread, role: SenderRole): string {
  if (thread.counterpartRole === 'school') {
    return role === 'school' ? thread.schoolName : getParentAlias(thread.childNickname);
  }
  return role === 'partner' ? thread.partnerFirstName : getCustomerAlias(thread.customerName);
}
