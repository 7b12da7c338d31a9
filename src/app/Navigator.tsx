import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, use, useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconFontContext } from '@/components/Icon';
import { palette } from '@/constants/theme';
import { PickerScreen } from '@/screens/PickerScreen';
import { afterPaint } from '@/services/afterPaint';
import type { Routes } from '@/types/routes';
import { fetchTheRest, later } from './loading';

const Stack = createNativeStackNavigator<Routes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.canvas } };

const screenOptions = {
  headerShown: false,
  // Unlike the app config's, this allows both ways up on Android.
  orientation: 'landscape',
  // A fade suits reduced motion too, and ends before the screen starts to take taps.
  animation: 'fade',
  animationDuration: 180,
} as const;

const whileLoading = ({ children }: { children: ReactElement }) => (
  <Suspense
    fallback={
      <ActivityIndicator size="large" color={palette.softInk} style={StyleSheet.absoluteFill} />
    }
  >
    {children}
  </Suspense>
);

/** There are no deep links, so the gate is the only way to an adult's screen. */
export function Navigator() {
  // Until the picker has its icons, anything else would compete with them for the network.
  const drawn = use(IconFontContext) !== 'loading';
  useEffect(() => {
    if (drawn) afterPaint(fetchTheRest);
  }, [drawn]);

  return (
    <NavigationContainer theme={theme} direction="ltr" documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={whileLoading}>
        <Stack.Screen name="Picker" component={PickerScreen} />
        <Stack.Screen name="Gate" component={later.Gate} />
        <Stack.Screen name="Players" component={later.Players} />
        <Stack.Screen name="Editor" component={later.Editor} />
        <Stack.Screen name="References" component={later.References} />
        <Stack.Screen name="Levels" component={later.Levels} />
        <Stack.Screen name="Games" component={later.Games} />
        <Stack.Screen name="Play" component={later.Play} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Result" component={later.Result} />
        <Stack.Screen name="Trophies" component={later.Trophies} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
