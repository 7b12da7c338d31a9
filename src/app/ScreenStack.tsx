import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps } from 'react';
import { palette } from '@/constants/theme';
import { PickerScreen } from '@/screens/PickerScreen';
import type { Routes } from '@/types/routes';

export const Stack = createNativeStackNavigator<Routes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.canvas } };

const screenOptions = {
  headerShown: false,
  // Unlike the app config's, this allows both ways up on Android.
  orientation: 'landscape',
  // A fade suits reduced motion too, and ends before the screen starts to take taps.
  animation: 'fade',
  animationDuration: 180,
} as const;

type Props = ComponentProps<typeof NavigationContainer<Routes>>;

/**
 * The picker, under the screens that it is given. There are no deep links, so the gate is the only
 * way to an adult's screen.
 */
export function ScreenStack({ children, ...container }: Props) {
  return (
    <NavigationContainer
      theme={theme}
      direction="ltr"
      documentTitle={{ enabled: false }}
      {...container}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Picker" component={PickerScreen} />
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
