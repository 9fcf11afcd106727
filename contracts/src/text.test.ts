import { describe, expect, it } from 'vitest';

import { createRequiredTextSchema } from './text';

describe('createRequiredTextSchema', () => {
  const schema = createRequiredTextSchema(3);

  it('trims surrounding whitespace', () => {
    expect(schema.parse('  abc\n')).toBe('abc');
  });

  it('counts an emoji as one character', () => {
    expect(schema.parse('ab🛵')).toBe('ab🛵');
  });

  it.each([
    ['abcd', 'too_long'],
    ['   ', 'required'],
    ['a\0', 'invalid_characters'],
    ['a\uD83D', 'invalid_characters'],
  ])('rejects %j as %s', (input, expectedMessage) => {
    expect(schema.safeParse(input).error.issues[0].message).toBe(expectedMessage);
  });
});
