import type { GameId } from './records';

/** What a run is played as. */
export interface RunSetup extends GameId {
  playerId: string;
  helpMode: boolean;
}

/** What the Result screen is told of a run. */
export interface FinishedRun extends RunSetup {
  firstTryCorrect: number;
  firstTryTotal: number;
  /** The stars that the game had when the run began. */
  starsBefore: number;
}
