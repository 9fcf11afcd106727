import { LRUCache } from 'lru-cache';

import { isNumeral, ROMAN_NUMERALS, tokenizeText } from './tokenize';
import { expandAlias, FULL_FORMS } from './vocabulary';

/** One way to type the words at `wordIndexes` as a single token. */
export interface NameTerm {
  text: string;
  wordIndexes: number[];
}

export interface AnalyzedName {
  /** With aliases in their full form and Roman numerals as digits. */
  words: string[];
  terms: NameTerm[];
}

const STREET_TYPES = ['jalan', 'gang'];

function convertRomanNumeral(token: string): string {
  const value = ROMAN_NUMERALS.indexOf(token);
  return value === -1 ? token : String(value);
}

/** The word itself, its Roman numeral, and its compound with the next word (kedung + doro). */
function listWordTerms(word: string, index: number, words: string[]): NameTerm[] {
  const terms = [{ text: word, wordIndexes: [index] }];
  const romanNumeral = ROMAN_NUMERALS[Number(word)];
  if (romanNumeral) terms.push({ text: romanNumeral, wordIndexes: [index] });
  const compound = joinWords(word, words[index + 1]);
  if (compound) terms.push({ text: compound, wordIndexes: [index, index + 1] });
  return terms;
}

function listAliasTerms(words: string[]): NameTerm[] {
  const terms: NameTerm[] = [];
  for (const [alias, fullForm] of FULL_FORMS) {
    if (!fullForm.every((word) => words.includes(word))) continue;
    terms.push({ text: alias, wordIndexes: fullForm.map((word) => words.indexOf(word)) });
  }
  return terms;
}

/** The token of two adjacent words written as one, or undefined if they never are. */
export function joinWords(first?: string, second?: string): string | undefined {
  if (!first || !second || isNumeral(first) || isNumeral(second)) return undefined;
  return STREET_TYPES.includes(first) ? undefined : tokenizeText(first + second)[0];
}

function buildAnalysis(name: string): AnalyzedName {
  const words = tokenizeText(name).flatMap(expandAlias).map(convertRomanNumeral);
  return { words, terms: [...words.flatMap(listWordTerms), ...listAliasTerms(words)] };
}

// A street's name recurs on each of its ways, and a candidate on each keystroke.
const analysisCache = new LRUCache<string, AnalyzedName>({ max: 5000, memoMethod: buildAnalysis });

/** Lists every term by which `name` is found, so that a query itself needs no expansion. */
export function analyzeName(name: string): AnalyzedName {
  return analysisCache.memo(name);
}

export function listSearchTerms(names: string[]): string[] {
  return [...new Set(names.flatMap((name) => analyzeName(name).terms.map(({ text }) => text)))];
}
