import { measureDistanceMeters, type Coordinates } from '@jekpas/contracts';

import type { SearchCandidate } from '../../models/placeSearch';
import { analyzeName, type NameTerm } from './analyzeName';
import type { QueryToken } from './queryTokens';
import { isNumeral } from './tokenize';
import { isOptionalWord } from './vocabulary';

/** What each difference between a query and a place costs. The cheapest place ranks first. */
const COSTS = {
  prefix: 0.2,
  /** "SMPN 1" is far more often complete than the start of "SMPN 11". */
  numeralPrefix: 0.6,
  edit: 0.35,
  keyword: 0.15,
  address: 0.45,
  unmatchedToken: 1,
  incompleteName: 0.12,
  unmatchedWord: 0.03,
  distanceDoubling: 0.05,
};
const DISTANCE_UNIT_METERS = 500;
/** A place whose tokens cost this much more than those of the best match is left out. */
const MAX_TOKEN_COST_GAP = 0.65;
/** A place is left out when its tokens cost more than this share of matching none. */
const MAX_TOKEN_COST_SHARE = 0.7;

interface TextMatch {
  /** For query tokens that the place matches inexactly or not at all. */
  tokenCost: number;
  /** For words of the name that the query lacks. */
  nameCost: number;
}

function getTermCost(token: QueryToken, term: string): number {
  if (term === token.text || token.compounds.includes(term)) return 0;
  if (term.startsWith(token.text)) {
    return isNumeral(token.text) && isNumeral(term) ? COSTS.numeralPrefix : COSTS.prefix;
  }
  const editCount = token.corrections.get(term);
  return editCount ? editCount * COSTS.edit : Infinity;
}

function getLowestTermCost(token: QueryToken, terms: string[]): number {
  return Math.min(...terms.map((term) => getTermCost(token, term)));
}

function findCheapestTerm(token: QueryToken, terms: NameTerm[]): NameTerm & { cost: number } {
  let cheapestTerm: NameTerm & { cost: number } = { text: '', wordIndexes: [], cost: Infinity };
  for (const term of terms) {
    const cost = getTermCost(token, term.text);
    if (cost < cheapestTerm.cost) cheapestTerm = { ...term, cost };
  }
  return cheapestTerm;
}

function matchName(tokens: QueryToken[], name: string, candidate: SearchCandidate): TextMatch {
  const { words, terms } = analyzeName(name);
  const matchedIndexes = new Set<number>();
  let tokenCost = 0;

  for (const token of tokens) {
    // A word serves one token, so the "k" of "kertajaya k" needs a second word.
    const availableTerms = terms.filter(
      ({ text, wordIndexes }) =>
        token.compounds.includes(text) || !wordIndexes.some((index) => matchedIndexes.has(index)),
    );
    const term = findCheapestTerm(token, availableTerms);
    for (const index of term.wordIndexes) matchedIndexes.add(index);

    const keywordCost = COSTS.keyword + getLowestTermCost(token, candidate.keywordTerms);
    const addressCost = COSTS.address + getLowestTermCost(token, candidate.addressTerms);
    tokenCost += token.weight * Math.min(term.cost, keywordCost, addressCost, COSTS.unmatchedToken);
  }

  const unmatchedWordCount = words.filter(
    (word, index) => !matchedIndexes.has(index) && !isOptionalWord(word),
  ).length;
  const incompleteNameCost = COSTS.incompleteName + COSTS.unmatchedWord * unmatchedWordCount;
  return { tokenCost, nameCost: unmatchedWordCount > 0 ? incompleteNameCost : 0 };
}

function getTextCost({ tokenCost, nameCost }: TextMatch): number {
  return tokenCost + nameCost;
}

function matchCandidate(tokens: QueryToken[], candidate: SearchCandidate): TextMatch {
  const match = [candidate.label, ...candidate.alternativeNames]
    .map((name) => matchName(tokens, name, candidate))
    .reduce((best, other) => (getTextCost(other) < getTextCost(best) ? other : best));
  // "masjid" asks for the nearest mosque, not for the one with the shortest name.
  const isTypeQuery = tokens.every(({ text }) => candidate.keywordTerms.includes(text));
  return isTypeQuery ? { ...match, nameCost: 0 } : match;
}

function getDistanceCost(candidate: SearchCandidate, position?: Coordinates): number {
  if (!position) return 0;
  const distanceMeters = measureDistanceMeters(position, candidate);
  return COSTS.distanceDoubling * Math.log2(1 + distanceMeters / DISTANCE_UNIT_METERS);
}

/** Returns the `candidates` that match `tokens` well enough, best first. */
export function rankCandidates(
  candidates: SearchCandidate[],
  tokens: QueryToken[],
  position?: Coordinates,
): SearchCandidate[] {
  const longestFirst = tokens.toSorted((first, second) => second.text.length - first.text.length);
  const matches = candidates.map((candidate) => {
    const match = matchCandidate(longestFirst, candidate);
    const cost = getTextCost(match) + getDistanceCost(candidate, position);
    return { candidate, tokenCost: match.tokenCost, cost };
  });

  const totalWeight = tokens.reduce((sum, { weight }) => sum + weight, 0);
  const maxTokenCost = Math.min(
    totalWeight * MAX_TOKEN_COST_SHARE,
    ...matches.map(({ tokenCost }) => tokenCost + MAX_TOKEN_COST_GAP),
  );
  return matches
    .filter(({ tokenCost }) => tokenCost <= maxTokenCost)
    .sort((first, second) => first.cost - second.cost)
    .map(({ candidate }) => candidate);
}
