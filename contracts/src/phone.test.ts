import { describe, expect, it } from 'vitest';

import { normalizePhone, phoneSchema } from './phone';

const SPELLINGS = [
  '081234567890',
  '81234567890',
  '6281234567890',
  '+62 812-3456-7890',
  '+62 0812 3456 7890',
  '(0812) 3456.7890',
];

describe('normalizePhone', () => {
  it.each(SPELLINGS)('converts %s to E.164', (input) => {
    expect(normalizePhone(input)).toBe('+6281234567890');
  });

  it.each(SPELLINGS)('ignores direction marks around %s', (input) => {
    expect(normalizePhone(`\u202A${input}\u202C`)).toBe('+6281234567890');
  });

  it('ignores a direction mark between digits', () => {
    expect(normalizePhone('0812\u200E34567890')).toBe('+6281234567890');
  });
});

describe('phoneSchema', () => {
  it.each(['0215551234', '081234567', '+60123456789', '0812345678O'])('rejects %s', (input) => {
    expect(phoneSchema.safeParse(input).error.issues[0].message).toBe('invalid_phone');
  });

  it('reports a blank number as required', () => {
    expect(phoneSchema.safeParse(' ').error.issues[0].message).toBe('required');
  });
});
