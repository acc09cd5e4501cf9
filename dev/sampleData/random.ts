/** A seeded Lehmer generator, so that sample data and benchmarks are repeatable. */
export function createRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 7919) % (MODULUS - 1)) + 1;

  function nextFraction(): number {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }

  /** Returns an integer from `min` to `max`, inclusive. */
  function nextInteger(min: number, max: number): number {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextFraction,
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
  };
}

export type Random = ReturnType<typeof createRandom>;
