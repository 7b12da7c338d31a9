import { aResult, passedGames } from '@testing/records';
import { verdictOn } from '..';

const aRun = (fields) => ({
  playerId: 'mila',
  level: 1,
  game: 1,
  helpMode: true,
  firstTryCorrect: 4,
  firstTryTotal: 5,
  starsBefore: 0,
  ...fields,
});
const second = { level: 1, game: 2 };
const poor = { firstTryCorrect: 3 };

test.each([
  ['a first pass', {}, 2, { earned: 2, mark: 'unlocked', offersThirdStar: true, next: second }],
  [
    'a first failure',
    poor,
    1,
    { earned: 1, mark: 'locked', offersThirdStar: false, next: undefined },
  ],
  ['a pass after a failure', { starsBefore: 1 }, 2, { mark: 'unlocked' }],
  ['a pass that was not saved', { starsBefore: 1 }, 1, { mark: 'locked', offersThirdStar: false }],
  ['a good replay', { starsBefore: 2 }, 2, { mark: 'star', offersThirdStar: true, next: second }],
  [
    'a poor replay',
    { ...poor, starsBefore: 2 },
    2,
    { earned: 1, mark: 'no-star', offersThirdStar: true, next: second },
  ],
  [
    'a pass without animals',
    { helpMode: false, starsBefore: 2 },
    3,
    { earned: 3, offersThirdStar: false },
  ],
  [
    'a replay of a game with three stars',
    { starsBefore: 3 },
    3,
    { earned: 2, offersThirdStar: false },
  ],
])('%s', (_, run, starsSaved, verdict) => {
  expect(verdictOn(aRun(run), [aResult({ stars: starsSaved })])).toMatchObject(verdict);
});

test('only the run that completes a level wins its trophy', () => {
  const won = (starsBefore, games) => verdictOn(aRun({ game: 9, starsBefore }), passedGames(games));
  expect(won(1, 9)).toMatchObject({ wonTrophy: true, next: { level: 2, game: 1 } });
  expect([won(2, 9).wonTrophy, won(1, 8).wonTrophy]).toEqual([false, false]);
});

test('game 72 has no next, so its mark is a star', () => {
  expect(verdictOn(aRun({ level: 8, game: 9 }), passedGames(72))).toMatchObject({
    mark: 'star',
    wonTrophy: true,
    next: undefined,
  });
});
