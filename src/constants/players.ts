export interface Range {
  min: number;
  max: number;
}

export const TASKS_PER_GAME: Range = { min: 3, max: 10 };

export const REPEATS: Range = { min: 1, max: 3 };

export const PLAYER_DEFAULTS = { avatar: 'zebra', tasksPerGame: 5, repeats: 2 } as const;

/** Not counting combining marks and joiners, so that as many letters fit in every script. */
export const LONGEST_NAME = 20;

export const LONGEST_NAME_WITH_MARKS = 80;

export const MOST_PLAYERS = 200;
