import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Meter } from '@/components/Meter';
import { palette, tones } from '@/constants/theme';
import { PASS_SCORE } from '../rules';
import { GoldStar } from './Stars';

const HEIGHT = 26;
const MARK = 34;

/** The score, with a star at the pass mark so that a child can see whether the bar reached it. */
export function ScoreBar({ score, width }: { score: number; width: number }) {
  const passed = score >= PASS_SCORE;
  return (
    <View style={styles.bar}>
      <Meter
        testID="score-bar"
        label="Score"
        percent={score}
        width={width}
        height={HEIGHT}
        color={passed ? tones.green.face : tones.orange.face}
      />
      <View style={[styles.mark, { left: (width * PASS_SCORE) / 100 - MARK / 2 }]}>
        {passed ? (
          <GoldStar size={MARK} />
        ) : (
          <Icon name="starOutline" size={MARK} color={palette.softInk} />
        )}
        <View style={styles.line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: MARK + 2 },
  mark: { position: 'absolute', top: 0, bottom: -4, width: MARK, alignItems: 'center' },
  line: { flex: 1, width: 4, borderRadius: 2, backgroundColor: palette.softInk },
});
