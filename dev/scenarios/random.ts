export interface Random {
  /** Returns true with the given probability. */
  drawBoolean: (probability: number) => boolean;
  pickItem: <T>(items: readonly T[]) => T;
}

/** A linear congruential generator: the same seed gives the same sequence on every runtime. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  return {
    drawBoolean: (probability) => drawFraction() < probability,
    pickItem(items) {
      const item = items[Math.floor(drawFraction() * items.length)];
      if (item === undefined) throw new Error("items must not be empty");
      return item;
    },
  };
}
