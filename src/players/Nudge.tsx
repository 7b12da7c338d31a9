import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { Icon } from '@/components/Icon';
import { palette } from '@/constants/theme';
import { useReducedMotion } from '@/services/reducedMotion';

/** An arrow that bobs. It is on the first screen, so it does without reanimated's download. */
export function Nudge({ moving }: { moving: boolean }) {
  const reduced = useReducedMotion();
  const [beat] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!moving) return;
    const useNativeDriver = Platform.OS !== 'web';
    const loop = Animated.loop(
      Animated.timing(beat, { toValue: 1, duration: 1100, useNativeDriver }),
    );
    // A native loop repeats from the value that it starts at, which would be where the last stopped.
    beat.setValue(0);
    loop.start();
    return () => loop.stop();
  }, [beat, moving]);

  const swing = (from: number, to: number) =>
    beat.interpolate({ inputRange: [0, 0.5, 1], outputRange: [from, to, from] });

  return (
    <Animated.View
      style={reduced ? { opacity: swing(1, 0.4) } : { transform: [{ translateY: swing(-18, 0) }] }}
    >
      <Icon name="down" size={52} color={palette.unknown} />
    </Animated.View>
  );
}
