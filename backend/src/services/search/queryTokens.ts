import { distance as measureLevenshteinDistance } from 'fastest-levenshtein';

import { joinWords } from './analyzeName';
import { isNumeral, tokenizeText } from './tokenize';
import { isOptionalWord } from './vocabulary';

export interface QueryToken {
  text: string;
  /** Multiplies the cost of matching this token. */
  weight: number;
  /** The token joined with the previous and the next one: "wono kromo" finds Wonokromo. */
  compounds: string[];
  /** The indexed terms of which the token may be a typo, with the number of edits to each. */
  corrections: Map<string, number>;
}

const MAX_TOKEN_COUNT = 12;
const OPTIONAL_WORD_WEIGHT = 0.2;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDITS_LENGTH = 8;
/** The map has no house numbers, and "No. 12" must not find the street numbered XII. */
const HOUSE_NUMBER_PATTERN = /[\s,]+(no|nomor|rt)[\s.]*\d+[a-z]?([\s/,]*(rw[\s.]*|\/)\d+)?/gi;
/** A pasted address ends with its district, city and province, which no name contains. */
const REGION_SUFFIX_PATTERN = /,\s*(kec|kecamatan|kel|kelurahan|kab|kabupaten|kota)\b.*/is;

export function tokenizeQuery(query: string): string[] {
  const name = query.replace(REGION_SUFFIX_PATTERN, '').replace(HOUSE_NUMBER_PATTERN, ' ');
  return tokenizeText(name).slice(0, MAX_TOKEN_COUNT);
}

export function isCorrectable(text: string): boolean {
  return text.length >= MIN_ONE_EDIT_LENGTH && !isNumeral(text);
}

/** Whether the token alone is a reason to consider a place. */
export function isDistinctive({ text }: QueryToken): boolean {
  return text.length > 1 && !isNumeral(text) && !isOptionalWord(text);
}

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/** Swapped letters count as one edit, and so does the Javanese o for a (Mojopahit, Majapahit). */
function countEdits(text: string, term: string): number {
  if (text.replaceAll('o', 'a') === term.replaceAll('o', 'a')) return 1;
  const editCount = measureLevenshteinDistance(text, term);
  return editCount === 2 && sortLetters(text) === sortLetters(term) ? 1 : editCount;
}

function findCorrections(text: string, similarTerms: string[]): Map<string, number> {
  const corrections = new Map<string, number>();
  if (!isCorrectable(text)) return corrections;

  const isKnown = similarTerms.some((term) => term.startsWith(text));
  const maxEditCount = !isKnown && text.length >= MIN_TWO_EDITS_LENGTH ? 2 : 1;
  for (const term of similarTerms) {
    const editCount = countEdits(text, term);
    if (editCount <= maxEditCount) {
      corrections.set(term, editCount);
    } else if (!isKnown && countEdits(text, term.slice(0, text.length)) === 1) {
      // A typo in an unfinished word. Its missing end counts as the second edit.
      corrections.set(term, 2);
    }
  }
  return corrections;
}

export function buildQueryTokens(texts: string[], similarTerms: string[]): QueryToken[] {
  return texts.map((text, index) => ({
    text,
    weight: isOptionalWord(text) ? OPTIONAL_WORD_WEIGHT : 1,
    compounds: [joinWords(texts[index - 1], text), joinWords(text, texts[index + 1])].filter(
      (compound) => compound !== undefined,
    ),
    corrections: findCorrections(text, similarTerms),
  }));
}
