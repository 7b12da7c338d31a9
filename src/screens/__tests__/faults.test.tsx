import { act, screen } from '@testing-library/react-native';
import { aPlayer, aSave, passedGames } from '@testing/records';
import * as gate from '@/gate/problem';
import { failingMedium, memoryMedium } from '@testing/media';
import {
  count,
  device,
  finger,
  finishGame,
  front,
  launch,
  passGate,
  startGame,
  tap,
  wait,
} from './phone';

const short = aSave({ players: [aPlayer({ tasksPerGame: 3 })] });

afterEach(() => (device.fontError = null));

test.each([
  [1, 1, 'storage/write-retried'],
  [2, 0, 'storage/write-failed'],
])(
  'after %i failed writes the icon shows, and %i result unlocks the next game',
  async (failures, results, code) => {
    const texts = new Map();
    const { saved } = await startGame(short, {
      texts,
      medium: failingMedium(memoryMedium(texts), failures),
    });
    await finishGame();
    expect([count('save-error'), count('next'), saved().results.length]).toEqual([
      1,
      results,
      results,
    ]);
    expect(device.codes).toEqual([code]);
    await wait(8000);
    expect(count('save-error')).toBe(0);
  },
);

test('a game plays with no fonts and a sound that will not play', async () => {
  device.fontError = new Error('No font');
  device.replay.mockRejectedValueOnce(new Error('No audio focus'));
  await startGame(short);
  await finishGame();
  expect(count('next')).toBe(1);
  expect(device.codes).toContain('asset/font');
});

test('a crash shows the error icon and a way back to the picker, and is reported', async () => {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(gate, 'newProblem').mockImplementation(() => undefined.Mila),
  ];
  await launch(short);
  await tap('open-players');
  spies.forEach((spy) => spy.mockRestore());
  expect([count('save-error'), device.codes]).toEqual([1, ['crash/screen']]);
  await tap('back');
  expect(front()).toBe('picker');
});

test('with no browser, a reference shows its address', async () => {
  device.openBrowser.mockRejectedValueOnce(new Error('No browser'));
  await launch(short);
  await tap('open-players');
  await passGate();
  await tap('open-references');
  await tap('reference-link');
  expect(screen.getByText(/The address is https:\/\/ies\.ed\.gov/)).toBeOnTheScreen();
});

test('an unanswered gate closes after 30 seconds', async () => {
  await launch(short);
  await tap('open-players', 29_900);
  expect(front()).toBe('gate');
  await wait(200);
  expect(front()).toBe('picker');
});

test('a reset needs a press held for 1.2 seconds', async () => {
  const { saved } = await launch(aSave({ results: passedGames(9) }));
  await tap('open-players');
  await passGate();
  await tap('edit-player');
  await tap('reset-scores');
  for (const [ms, left] of [
    [1100, 9],
    [1250, 0],
  ]) {
    const { down, up } = finger('confirm');
    await act(async () => down());
    await wait(ms);
    await act(async () => up());
    expect(saved().results).toHaveLength(left);
  }
});
