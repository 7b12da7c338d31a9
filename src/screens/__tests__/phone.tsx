// Runs the whole app as a phone would, with stand-ins for only what needs a device.
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { Root } from '@/app/Root';
import { Diagnostics } from '@/services/diagnostics';
import { openStorage } from '@/services/storage';
import { memoryMedium } from '@testing/media';
import { openSaveStore } from '@/state/saveStore';

export const { device } = global;

const SAVE = 'subtraction-save';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  device.codes.length = 0;
});

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Earlier screens stay mounted. The one in front comes last. */
export const find = (id) => screen.getAllByTestId(id).at(-1);

export const count = (id) => screen.queryAllByTestId(id).length;

export const front = () => find(/^screen-/).props.testID.replace('screen-', '');

export const textOf = (node) =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const numbersIn = (id) => textOf(find(id)).match(/\d+/g).map(Number);

/** Sends the state changes that gesture handler's native side sends for a finger on a control. */
export function finger(target) {
  let node = typeof target === 'string' ? find(target) : target;
  while (node.type !== GestureDetector) node = node.parent;
  const { handlerTag } = node.props.gesture;
  const send = (oldState, state) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', { handlerTag, oldState, state });
  const down = () => send(State.UNDETERMINED, State.BEGAN);
  const up = () => {
    send(State.BEGAN, State.ACTIVE);
    send(State.ACTIVE, State.END);
  };
  return {
    down,
    up,
    slideOff: () => send(State.BEGAN, State.FAILED),
    tap: () => void [down(), up()],
  };
}

export async function tap(target, thenMs = 450) {
  await act(async () => finger(target).tap());
  await wait(thenMs);
}

/** Starts the app. Starting it again on the same `texts` is a restart. */
export async function launch(save, { texts = new Map(), medium = memoryMedium(texts) } = {}) {
  if (save) for (const name of [SAVE, 'subtraction-spare']) texts.set(name, JSON.stringify(save));
  render(<Root store={openSaveStore(openStorage(medium), Diagnostics)} />);
  await wait(0);
  return { texts, saved: () => JSON.parse(texts.get(SAVE)) };
}

export async function startGame(save, { tile = 'game-1', ...options } = {}) {
  const phone = await launch(save, options);
  for (const id of ['player-tile', 'level-1', tile]) await tap(id);
  return phone;
}

export function passGate() {
  const [a, b] = numbersIn('gate-problem');
  return tap(screen.getByRole('button', { name: `${a * b}` }));
}

export function rightKey() {
  const [a, b] = numbersIn('task');
  return `key-${a - b}`;
}

export const answerWrong = () => tap('key-10', 2050);

export async function finishGame() {
  while (front() === 'play') await tap(rightKey(), 750);
  await wait(450);
}
