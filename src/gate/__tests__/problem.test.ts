import { seededRandom } from '@testing/random';
import { newProblem } from '../problem';

const random = seededRandom('gate');
const gates = [];
while (gates.length < 10_000) gates.push(newProblem(random, gates.at(-1)));

const passRate = (guess) =>
  gates.filter(({ left, right, choices }) => guess(choices) === left * right).length / gates.length;
const SIX = [0, 1, 2, 3, 4, 5];

test('each gate has six different choices, one of them right', () => {
  const faulty = gates.filter(
    ({ left, right, choices }) => new Set(choices).size !== 6 || !choices.includes(left * right),
  );
  expect(faulty).toEqual([]);
});

test('all 16 problems from 6 × 6 to 9 × 9 are asked, and none twice running', () => {
  const asked = gates.map(({ left, right }) => `${left}${right}`);
  expect([...new Set(asked)].sort().join(' ')).toBe(
    '66 67 68 69 76 77 78 79 86 87 88 89 96 97 98 99',
  );
  expect(asked.filter((problem, index) => problem === asked[index - 1])).toEqual([]);
});

test.each([
  ['position', SIX.map((at) => (choices) => choices[at])],
  ['rank', SIX.map((at) => (choices) => [...choices].sort((a, b) => a - b)[at])],
  [
    'favourite value',
    [36, 42, 48, 49, 54, 56, 63, 64, 72, 81].map(
      (value) => (choices) => (choices.includes(value) ? value : choices[0]),
    ),
  ],
])('over 10,000 gates no fixed %s passes much more than 1 in 6', (_, guesses) => {
  expect(Math.max(...guesses.map(passRate))).toBeLessThan(0.185);
});
