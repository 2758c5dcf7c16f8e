import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Seeded, so that the demo's people are the same on every machine. */
export function seededRandom(seed: number) {
  const generator = mersenne(seed);
  const fraction = () => uniformFloat64(generator);
  /** Both ends included. */
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!,
    /** Mostly near the middle. */
    around: (middle: number, spread: number) => middle + (fraction() - fraction()) * spread,
  };
}

export type Random = ReturnType<typeof seededRandom>;
