// Every screen but the picker. A browser downloads these after it has drawn the picker.
export { EditorScreen as Editor } from '@/screens/EditorScreen';
export { GamesScreen as Games } from '@/screens/GamesScreen';
export { GateScreen as Gate } from '@/screens/GateScreen';
export { LevelsScreen as Levels } from '@/screens/LevelsScreen';
export { PlayersScreen as Players } from '@/screens/PlayersScreen';
export { PlayScreen as Play } from '@/screens/PlayScreen';
export { ReferencesScreen as References } from '@/screens/ReferencesScreen';
export { ResultScreen as Result } from '@/screens/ResultScreen';
export { TrophiesScreen as Trophies } from '@/screens/TrophiesScreen';
