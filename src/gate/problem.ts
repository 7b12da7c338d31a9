const FACTORS = [6, 7, 8, 9];

const CHOICES = 6;

const PAIRS = FACTORS.flatMap((left) => FACTORS.map((right) => ({ left, right })));

const PRODUCTS = [...new Set(PAIRS.map(({ left, right }) => left * right))].sort((a, b) => a - b);

export interface GateProblem {
  left: number;
  right: number;
  choices: number[];
}

/**
 * The buttons are chosen first and the answer second. Decoys set around an answer would give it
 * away by its rank among them; this way no blind strategy beats 1 in 6.
 */
export function newProblem(random: () => number, previous?: GateProblem): GateProblem {
  const below = (count: number) => Math.floor(random() * count);
  const takeOne = <T>(list: T[]): T[] => list.splice(below(list.length), 1);

  const first = below(PRODUCTS.length - CHOICES + 1);
  const neighbours = PRODUCTS.slice(first, first + CHOICES);
  const choices = Array.from({ length: CHOICES }).flatMap(() => takeOne(neighbours));
  const product = choices[below(CHOICES)];
  const [pair] = takeOne(PAIRS.filter(({ left, right }) => left * right === product));

  const isNew = pair && (pair.left !== previous?.left || pair.right !== previous.right);
  return isNew ? { ...pair, choices } : newProblem(random, previous);
}
