export interface Random {
  drawNumber(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  /** Draws one of `names` that no earlier call has returned. */
  drawUniqueName(names: readonly string[]): string;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  const drawnNames = new Set<string>();
  let state = seed;

  function drawNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function drawItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(drawNumber(0, items.length))];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  return {
    drawNumber,
    drawItem,
    drawBoolean: (probability) => drawNumber(0, 1) < probability,
    drawUniqueName(names) {
      const name = drawItem(names.filter((candidate) => !drawnNames.has(candidate)));
      drawnNames.add(name);
      return name;
    },
  };
}
