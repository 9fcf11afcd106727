import type { OsmTags } from '../osmExtract';

/** `values` is a list separated by spaces, or `*` for any value. */
export type TagRule<Result> = [key: string, values: string, result: Result];

/** Returns the result of the first rule that matches `tags`. */
export function applyTagRules<Result>(rules: TagRule<Result>[], tags: OsmTags): Result | undefined {
  for (const [key, values, result] of rules) {
    const value = tags[key];
    if (value && (values === '*' || values.split(' ').includes(value))) return result;
  }
  return undefined;
}
