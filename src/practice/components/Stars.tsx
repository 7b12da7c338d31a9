import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import { fadeIn, Motion, type Effect } from '@/components/Motion';
import { palette } from '@/constants/theme';
import { MOST_STARS } from '@/types/limits';
import { span } from '../rules';

const PLACES = span(1, MOST_STARS);

const POP_GAP_MS = 350;

const pop: Effect = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ scale: 0.2 }, { rotate: '-40deg' }] },
    '60%': { opacity: 1, transform: [{ scale: 1.25 }, { rotate: '8deg' }] },
    to: { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  }),
  animationDuration: 420,
  animationTimingFunction: 'ease-out',
};

export const starsLabel = (stars: number): string => `${stars} of ${MOST_STARS} stars`;

interface Props {
  earned: number;
  size: number;
  /** Whether the earned stars pop in one by one. */
  popping?: boolean;
}

/** Three places, each an outline until its star is earned. */
export function Stars({ earned, size, popping = false }: Props) {
  return (
    <View style={[styles.row, { gap: size * 0.14 }]}>
      {PLACES.map((place) => {
        const star = <GoldStar testID="star-earned" size={size} />;
        return (
          <View key={place}>
            <Icon name="starOutline" size={size} color={palette.outline} />
            {place <= earned && (
              <View style={StyleSheet.absoluteFill}>
                {popping ? (
                  <Motion effect={pop} reduced={fadeIn} delay={(place - 0.5) * POP_GAP_MS}>
                    {star}
                  </Motion>
                ) : (
                  star
                )}
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Gold alone is too pale against white, so it has a darker rim. */
export function GoldStar({ size, testID }: { size: number; testID?: string }) {
  return (
    <View testID={testID}>
      <Icon name="star" size={size} color={palette.gold} />
      <View style={StyleSheet.absoluteFill}>
        <Icon name="starOutline" size={size} color={palette.goldEdge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
