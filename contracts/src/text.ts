import { z } from 'zod';

import type { FieldErrorCode } from './errors';

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Trimmed text of at most `maxLength` code points, possibly empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), {
      message: 'invalid_characters' satisfies FieldErrorCode,
    })
    .refine((text) => countCodePoints(text) <= maxLength, {
      message: 'too_long' satisfies FieldErrorCode,
      params: { maxLength },
    });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'required' satisfies FieldErrorCode);
}
