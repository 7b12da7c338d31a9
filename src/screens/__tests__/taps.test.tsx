import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { aSave } from '@testing/records';
import {
  answerWrong,
  count,
  find,
  finger,
  front,
  launch,
  rightKey,
  startGame,
  tap,
  textOf,
  wait,
} from './phone';

const together = (...moves) => act(async () => moves.forEach((move) => move()));

test('a screen takes no tap for 300 ms, and Back tapped twice in one frame goes back once', async () => {
  await launch(aSave());
  await tap('player-tile', 300);
  await tap('level-1');
  expect(front()).toBe('levels');

  await tap('level-1');
  const back = finger('back');
  await together(back.tap, back.tap);
  expect(front()).toBe('levels');
});

test('two keys at once, or one key twice in a frame, make one mistake', async () => {
  const { saved } = await startGame(aSave());
  const [nine, ten] = [finger('key-9'), finger('key-10')];
  await together(nine.down, ten.down, nine.up, ten.up, nine.tap);
  await wait(2050);
  expect(saved().mistakes).toMatchObject([{ wrongCount: 1 }]);
});

test('a press during feedback, or one that slides off its key, is ignored', async () => {
  const { saved } = await startGame(aSave());
  const ten = finger('key-10');
  await tap(rightKey(), 100);
  await together(ten.down);
  await wait(1000);
  await together(ten.up, ten.down, ten.slideOff);
  await wait(300);
  expect([count('feedback-wrong'), saved().mistakes]).toEqual([0, []]);
});

test.each(['accessibilityTap', 'click'])("a screen reader's %s answers", async (event) => {
  await startGame(aSave());
  fireEvent(find(rightKey()), event);
  expect(count('feedback-right')).toBe(1);
  expect(find('key-1')).toBeDisabled();
});

test("the system's Back opens the pause with the run intact, and a quit keeps only the mistake", async () => {
  const { saved } = await startGame(aSave());
  await answerWrong();
  const task = textOf(find('task'));
  const nativeScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  const [{ navigation }] = screen.UNSAFE_root.findAll(
    ({ props }) => props.route?.name === 'Play' && props.navigation,
  ).map(({ props }) => props);

  // Android's button dispatches goBack, and iOS reports a dismissal that it held back.
  const swipe = () =>
    nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  for (const leave of [navigation.goBack, swipe]) {
    await together(leave);
    await wait(450);
    await tap('resume');
    expect(textOf(find('task'))).toBe(task);
  }

  await tap('pause');
  await tap('quit');
  expect(front()).toBe('games');
  expect(saved()).toMatchObject({ results: [], mistakes: [{ wrongCount: 1 }] });
});
