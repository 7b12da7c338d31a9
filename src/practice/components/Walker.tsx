import type { StyleProp, ViewStyle } from 'react-native';
import { css } from 'react-native-reanimated';
import { Motion, type Effect } from '@/components/Motion';
import { Picture } from '@/components/Picture';
import type { Avatar } from '@/types/records';
import { span } from '../rules';

/** Each stride is as long as the animal is wide, and this many take it out of any meadow. */
const STRIDES = 12;

const STRIDE_MS = 190;

/** Turning round takes as long as one stride. */
const percentAfter = (strides: number) => `${(100 * (strides + 1)) / (STRIDES + 1)}%`;

const pose = (strides: number, facing: 1 | -1, inTheAir = false) => ({
  transform: [
    { translateX: `${100 * strides}%` as const },
    { translateY: inTheAir ? ('-7%' as const) : ('0%' as const) },
    { rotate: inTheAir ? '-6deg' : '0deg' },
    { scaleX: facing },
  ],
});

/** Turns to face right, and trots off. */
const walkOff: Effect = {
  animationName: css.keyframes({
    from: { ...pose(0, 1), opacity: 1 },
    ...Object.fromEntries(
      span(0, STRIDES - 1).flatMap((stride) => [
        [percentAfter(stride), { ...pose(stride, -1), opacity: 1 }],
        [percentAfter(stride + 0.5), pose(stride + 0.5, -1, true)],
      ]),
    ),
    to: { ...pose(STRIDES, -1), opacity: 0 },
  }),
  animationDuration: (STRIDES + 1) * STRIDE_MS,
  animationTimingFunction: 'linear',
};

const fadeAway: Effect = {
  animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0 } }),
  animationDuration: 300,
};

interface Props {
  animal: Avatar;
  size: number;
  delay: number;
  style: StyleProp<ViewStyle>;
}

/** An animal that leaves. */
export function Walker({ animal, size, ...motion }: Props) {
  return (
    <Motion testID="animal-leaving" effect={walkOff} reduced={fadeAway} {...motion}>
      <Picture name={animal} size={size} />
    </Motion>
  );
}
