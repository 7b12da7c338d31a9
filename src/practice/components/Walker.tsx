import { StyleSheet } from 'react-native';
import { css } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { fadeIn, Motion, type Effect } from '@/components/Motion';
import { Picture } from '@/components/Picture';
import { palette } from '@/constants/theme';
import type { Avatar } from '@/types/records';
import { span } from '../rules';

const WALK_MS = 1150;

/** The part of the walk, in percent, that goes on turning round. */
const TURN = 12;

const HALF_STEPS = 11;

/** Moves by its own width, so that one set of keyframes serves every distance. */
const travel: Effect = {
  animationName: css.keyframes({
    from: { transform: [{ translateX: '0%' }] },
    [`${TURN}%`]: { transform: [{ translateX: '0%' }] },
    '30%': { transform: [{ translateX: '12%' }] },
    to: { transform: [{ translateX: '100%' }] },
  }),
  animationDuration: WALK_MS,
  animationTimingFunction: 'linear',
};

const pose = (facing: 1 | -1, lift: number, lean: number, opacity = 1) => ({
  opacity,
  transform: [{ translateY: `${-lift}%` as const }, { rotate: `${lean}deg` }, { scaleX: facing }],
});

/** Turns to face right, then bobs and rocks from foot to foot. */
const gait: Effect = {
  animationName: css.keyframes({
    from: pose(1, 0, 0),
    ...Object.fromEntries(
      span(0, HALF_STEPS - 1).map((step) => [
        `${TURN + (step * (100 - TURN)) / HALF_STEPS}%`,
        step % 2 === 0 ? pose(-1, 0, 0) : pose(-1, 9, step % 4 === 1 ? -9 : 7),
      ]),
    ),
    to: pose(-1, 0, 0, 0),
  }),
  animationDuration: WALK_MS,
  animationTimingFunction: 'ease-in-out',
};

const fadeOut: Effect = { ...fadeIn, animationDirection: 'reverse', animationDuration: 700 };

interface Props {
  animal: Avatar;
  size: number;
  distance: number;
  delay: number;
}

/** An animal that leaves. Its footprint stays, so a child who looked away can still read the story. */
export function Walker({ animal, size, distance, delay }: Props) {
  return (
    <>
      <Motion
        effect={fadeIn}
        reduced={fadeIn}
        delay={delay + 200}
        style={[styles.footprint, { width: size, top: size * 0.68 }]}
      >
        <Icon name="footprint" size={size * 0.3} color={palette.footprint} />
      </Motion>
      <Motion effect={travel} delay={delay} style={[styles.path, { width: distance }]}>
        <Motion testID="animal-leaving" effect={gait} reduced={fadeOut} delay={delay}>
          <Picture name={animal} size={size} />
        </Motion>
      </Motion>
    </>
  );
}

const styles = StyleSheet.create({
  footprint: { position: 'absolute' },
  path: { alignItems: 'flex-start' },
});
