import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { useReducedMotion } from '@/services/reducedMotion';

/** Keyframes with their timing. They run off the JavaScript thread on every platform. */
export type Effect = CSSAnimationProperties;

export const fadeIn: Effect = {
  animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  animationDuration: 250,
};

interface Props {
  effect: Effect;
  /** What plays instead with reduced motion. With none, nothing does. */
  reduced?: Effect;
  delay?: number;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Plays an effect when it mounts, and holds its last frame. */
export function Motion({ effect, reduced, delay = 0, style, ...view }: Props) {
  const chosen = useReducedMotion() ? reduced : effect;
  return (
    <Animated.View
      style={[style, chosen && { ...chosen, animationDelay: delay, animationFillMode: 'both' }]}
      {...view}
    />
  );
}
