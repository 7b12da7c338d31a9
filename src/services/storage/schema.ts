import { AVATARS, PLAYER_DEFAULTS, REPEATS, TASKS_PER_GAME, type Range } from '@/constants/players';
import type { GameResult, MistakeEntry, Player } from '@/types/records';

type Check = (value: unknown) => boolean;

export interface Schema<T> {
  checks: Record<keyof T, Check>;
  /** Stand-ins for the fields that are not worth losing the record over. */
  defaults: Partial<T>;
  /** No two records of a list share this. */
  key(record: T): string;
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const text: Check = (value) => typeof value === 'string' && value !== '';

const whole =
  ({ min, max }: Range): Check =>
  (value) =>
    typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;

const count = whole({ min: 0, max: Infinity });

const score = whole({ min: 0, max: 100 });

function taskKey(value: unknown): boolean {
  const match = typeof value === 'string' && /^([2-9]|10)-([1-9])$/.exec(value);
  return !!match && Number(match[1]) > Number(match[2]);
}

export const PLAYER: Schema<Player> = {
  checks: {
    id: text,
    name: text,
    avatar: (value) => AVATARS.some((avatar) => avatar === value),
    tasksPerGame: whole(TASKS_PER_GAME),
    repeats: whole(REPEATS),
    createdAt: text,
  },
  defaults: PLAYER_DEFAULTS,
  key: (player) => player.id,
};

export const RESULT: Schema<GameResult> = {
  checks: {
    playerId: text,
    level: whole({ min: 1, max: 8 }),
    game: whole({ min: 1, max: 9 }),
    stars: whole({ min: 0, max: 3 }),
    bestScore: score,
    bestNoHelpScore: (value) => value === null || score(value),
    attempts: count,
    lastPlayedAt: text,
    seen: (value) => isObject(value) && Object.values(value).every(count),
  },
  defaults: { seen: {} },
  key: (result) => `${result.level}/${result.game}/${result.playerId}`,
};

export const MISTAKE: Schema<MistakeEntry> = {
  checks: {
    playerId: text,
    taskKey,
    wrongCount: whole({ min: 1, max: Infinity }),
    lastWrongAt: text,
  },
  defaults: {},
  key: (mistake) => `${mistake.taskKey}/${mistake.playerId}`,
};
