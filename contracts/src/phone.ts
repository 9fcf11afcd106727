import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';

import type { FieldErrorCode } from './errors';

// Contact apps wrap a copied number in invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /\p{Format}/gu;

/** Returns the E.164 form of an Indonesian mobile number, or null if `input` is not one. */
export function normalizePhone(input: string): string | null {
  const visibleText = input.replace(FORMAT_CHARACTER_PATTERN, '').trim();
  const phone = parsePhoneNumberFromString(visibleText, { defaultCountry: 'ID', extract: false });
  return phone?.isValid() && phone.country === 'ID' ? phone.number : null;
}

export const phoneSchema = z
  .string()
  .trim()
  .min(1, 'required' satisfies FieldErrorCode)
  .transform(normalizePhone)
  .pipe(z.string('invalid_phone' satisfies FieldErrorCode));
