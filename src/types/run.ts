import type { GameId } from './records';

/** What a run is played as. */
export interface RunSetup extends GameId {
  playerId: string;
  helpMode: boolean;
}
