// Format characters come with copied numbers, and marks with keycap emoji.
const SEPARATOR = String.raw`[\s\p{Dash}\p{Format}\p{Mark}()./_*]{0,3}`;
const NEXT_DIGIT = String.raw`(?:${SEPARATOR}\d)`;

const PHONE_PATTERNS = {
  international: String.raw`\+\d${NEXT_DIGIT}{9,14}`,
  countryCode: String.raw`(?:00)?6${SEPARATOR}2${NEXT_DIGIT}{9,13}`,
  mobile: String.raw`0${SEPARATOR}8${SEPARATOR}[1-9]${NEXT_DIGIT}{7,10}`,
  mobileWithoutZero: String.raw`8[1-9]\d${NEXT_DIGIT}{6,9}`,
  landline: String.raw`0[2-79]\d${NEXT_DIGIT}{7,9}`,
};

// Several of these in a row have as many digits as a phone number, so they are matched first.
const PRESERVED_PATTERNS = {
  date: String.raw`[0-3]?\d[-./][01]?\d[-./](?:19|20)?\d\d(?![-./]\d)`,
  time: String.raw`[0-2]?\d[.:][0-5]\d(?!\.\d)`,
  price: String.raw`[1-9]\d{0,2}(?:[.,]\d{3})*[.,]?\d00(?!\.\d)`,
};

const PREFIX_PARENTHESIS = String.raw`\((?=\+?\d{2,4}\))`;
const PHONE = `(?:${PREFIX_PARENTHESIS})?(?:${Object.values(PHONE_PATTERNS).join('|')})`;
const PRESERVED = Object.values(PRESERVED_PATTERNS).join('|');
const NUMBER_PATTERN = new RegExp(String.raw`(?<!\d)(?:${PRESERVED}|(${PHONE}))(?!\d)`, 'gu');

/** Replaces each phone-like sequence in `text` with `[alias]`. */
export function maskPhoneNumbers(text: string, alias: string): string {
  return text.replace(NUMBER_PATTERN, (match, phoneNumber?: string) =>
    phoneNumber ? `[${alias}]` : match,
  );
}
