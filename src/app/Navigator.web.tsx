import { useNavigationContainerRef, type NavigationAction } from '@react-navigation/native';
import type { Routes } from '@/types/routes';
import { useBrowserBack } from './browser/useBrowserBack';
import { useLaterScreens } from './browser/useLaterScreens';
import { WaitingScreen } from './browser/WaitingScreen';
import { ScreenStack, Stack } from './ScreenStack';

/** A browser starts with the picker alone, and adds the other screens when they arrive. */
export function Navigator() {
  const navigation = useNavigationContainerRef<Routes>();
  const { screens, download } = useLaterScreens();
  useBrowserBack(navigation);

  function waitForScreen({ type, payload }: NavigationAction) {
    if (type === 'NAVIGATE') navigation.navigate('Waiting', payload as Routes['Waiting']);
  }

  return (
    <ScreenStack ref={navigation} onUnhandledAction={screens ? undefined : waitForScreen}>
      {screens}
      <Stack.Screen name="Waiting">
        {(props) => <WaitingScreen {...props} arrived={!!screens} download={download} />}
      </Stack.Screen>
    </ScreenStack>
  );
}
