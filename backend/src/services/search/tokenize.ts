/** Rewrites that give the spelling variants of a word one form. They apply in this order. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  // Spelling before 1972: Soetomo, Djuanda, Tjokro, Sjahrir, Achmad.
  [/oe/g, 'u'],
  [/dj/g, 'j'],
  [/tj/g, 'c'],
  [/s[jyh]/g, 's'],
  [/[ck]h(?=r)/g, 'k'],
  [/[ck]h/g, 'h'],
  // Transliterations: Dharma, Bhakti, Fathimah, Taqwa.
  [/([bdgt])h/g, '$1'],
  [/q/g, 'k'],
  [/ph/g, 'f'],
  [/([a-z])\1+/g, '$1'],
];
const MIN_RESPELLED_LENGTH = 3;

const ROMAN_TENS = ['', 'x', 'xx', 'xxx', 'xl'];
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
/** The index of each numeral is its value, up to 49. */
export const ROMAN_NUMERALS = ROMAN_TENS.flatMap((tens) => ROMAN_UNITS.map((unit) => tens + unit));

export function isNumeral(token: string): boolean {
  return /^\d+$/.test(token) || ROMAN_NUMERALS.includes(token);
}

function normalizeToken(token: string): string {
  if (isNumeral(token)) return token.replace(/^0+(?=\d)/, '');
  if (token.length < MIN_RESPELLED_LENGTH) return token;
  return SPELLING_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    token,
  );
}

/**
 * Splits a name or a query into lowercase tokens of only letters or only digits.
 * "SMP N.01 Dr. Soetomo" gives smpn, 1, dr, sutomo.
 */
export function tokenizeText(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}\p{Format}'`‘’ʼ]/gu, '')
    .replace(/\b(tk|sd|smp|sma|smk|mi|mts|ma)[\s.-]+n(?![a-z])/g, '$1n');
  return (plainText.match(/\p{Letter}+|\d+/gu) ?? []).map(normalizeToken);
}
