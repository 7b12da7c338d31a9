import { laterScreens } from './laterScreens';
import { ScreenStack } from './ScreenStack';

export function Navigator() {
  return <ScreenStack>{laterScreens}</ScreenStack>;
}
