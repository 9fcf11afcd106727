import DataLoader from 'dataloader';
import type { Pool } from 'pg';

/**
 * Turns a query for many inputs into a function for one. Calls in the same turn of the event loop
 * share a round trip, and nothing is cached. `runBatch` returns one result for each input, in order.
 */
export function createBatchQuery<Input, Result>(
  runBatch: (database: Pool, inputs: readonly Input[]) => Promise<Result[]>,
): (database: Pool, input: Input) => Promise<Result> {
  const loaders = new WeakMap<Pool, DataLoader<Input, Result>>();

  return (database, input) => {
    const loader =
      loaders.get(database) ??
      new DataLoader((inputs) => runBatch(database, inputs), {
        cache: false,
        batchScheduleFn: setImmediate,
      });
    loaders.set(database, loader);
    return loader.load(input);
  };
}
