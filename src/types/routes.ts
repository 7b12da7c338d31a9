import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FinishedRun, RunSetup } from './run';

export type Routes = {
  Picker: undefined;
  Gate: { target: 'Players' | 'Editor' };
  Players: undefined;
  Editor: { playerId: string } | undefined;
  References: undefined;
  Levels: { playerId: string };
  Games: { playerId: string; level: number };
  Play: RunSetup;
  Result: FinishedRun & { saved: boolean };
  Trophies: { playerId: string };
  /** In a browser only: the screen that was asked for before its code had arrived. */
  Waiting: { name: string; params?: object };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
