import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

const ID_BYTES = 12;

/** Choices that are the same for the same whole-number seed. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const between = (min, max) => uniformInt(generator, min, max);

  return {
    between,
    pick: (items) => items[between(0, items.length - 1)],
    oneIn: (chances) => between(1, chances) === 1,
    /** A key of `shares`, whose values are percentages that add up to 100. */
    weighted(shares) {
      let rest = between(1, 100);
      return Object.keys(shares).find((key) => (rest -= shares[key]) <= 0);
    },
    id: () =>
      Buffer.from(Array.from({ length: ID_BYTES }, () => between(0, 255))).toString('base64url'),
  };
}
