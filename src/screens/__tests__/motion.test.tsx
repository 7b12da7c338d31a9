import { act, screen } from '@testing-library/react-native';
import { aPlayer, aSave, passedGames } from '@testing/records';
import { Motion } from '@/components/Motion';
import { finger, finishGame, launch, passGate, tap } from './phone';

// Under Jest reanimated skips this step, so keyframes that a phone rejects would go unnoticed.
test("every effect's keyframes pass reanimated's native normalisation", async () => {
  const keyframes = new Set();
  const collect = () =>
    screen.UNSAFE_getAllByType(Motion).forEach(({ props: { effect, reduced = effect } }) => {
      keyframes.add(effect.animationName).add(reduced.animationName);
    });

  await launch(aSave({ players: [aPlayer({ tasksPerGame: 3 })], results: passedGames(8) }));
  for (const id of ['player-tile', 'level-1', 'game-9']) await tap(id);
  collect();
  await finishGame();
  await tap('open-trophies');
  collect();
  for (const id of ['back', 'back', 'back', 'back', 'open-players']) await tap(id);
  await passGate();
  await tap('delete-player');
  await act(async () => finger('confirm').down());
  collect();

  expect(keyframes.size).toBe(7);
  for (const rule of keyframes) {
    const tracks = Object.values(rule.getNormalizedKeyframesConfig('RCTView').keyframesStyle);
    const spans = tracks.map((frames) => [frames[0].offset, frames.at(-1).offset]);
    expect(new Set(spans.map(String))).toEqual(new Set(['0,1']));
  }
});
