import { screen } from '@testing-library/react-native';
import { aPlayer, aResult, aSave } from '@testing/records';
import { Picture } from '@/components/Picture';
import {
  answerRight,
  answerWrong,
  count,
  find,
  front,
  rightKey,
  startGame,
  systemBack,
  tap,
  textOf,
  untilAsked,
  wait,
} from './phone';

test('after a pause every key sends its own number', async () => {
  await startGame(aSave());
  for (const key of ['key-4', 'key-7', 'key-10']) {
    await tap('pause');
    expect([count('task'), count(key)]).toEqual([0, 0]);
    await tap('resume');
    await untilAsked();
    await tap(key);
    expect(find(key)).toContainElement(find('feedback-wrong'));
    await untilAsked();
  }
});

test('a pause during feedback holds it, and counts the answer once', async () => {
  const { saved } = await startGame(aSave());
  await tap('key-10', 500);
  const shown = textOf(find('task'));
  await tap('pause', 10_000);
  await tap('resume', 1900);
  expect([textOf(find('task')), count('feedback-wrong')]).toEqual([shown, 1]);
  await untilAsked();
  expect(textOf(find('task'))).toContain('?');
  expect(saved().mistakes).toMatchObject([{ wrongCount: 1 }]);
});

test('there is no pause after the last answer', async () => {
  const { saved } = await startGame(aSave({ players: [aPlayer({ tasksPerGame: 3 })] }));
  await answerRight();
  await answerRight();
  await tap(rightKey(), 100);
  await tap('pause', 0);
  await systemBack(0);
  expect(count('resume')).toBe(0);
  await wait(700);
  expect([front(), saved().results.length]).toEqual(['result', 1]);
});

test('a quit keeps only the mistake', async () => {
  const { saved } = await startGame(aSave());
  await answerWrong();
  await tap('pause');
  await tap('quit');
  expect(front()).toBe('games');
  expect(saved()).toMatchObject({ results: [], mistakes: [{ wrongCount: 1 }] });
});

test.each([
  ['game-1', 1],
  ['no-help-1', 0],
])('from %s, the pause names the player and shows %i animal', async (tile, animals) => {
  await startGame(aSave({ results: [aResult()] }), { tile });
  await tap('pause');
  expect(find('screen-play')).toContainElement(screen.getAllByText('Mila').at(-1));
  expect(find('screen-play').findAllByType(Picture)).toHaveLength(animals);
});
