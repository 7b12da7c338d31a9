import { StyleSheet, Text } from 'react-native';
import { css } from 'react-native-reanimated';
import { Badge } from '@/components/Badge';
import { fadeIn, Motion, type Effect } from '@/components/Motion';
import { Panel } from '@/components/Panel';
import { Numeral } from '@/components/Typography';
import { palette, tones } from '@/constants/theme';
import type { Showing } from '../hooks/play';
import { difference } from '../rules';
import type { PlayLayout } from '../hooks/usePlayLayout';

const arrive: Effect = {
  animationName: css.keyframes({
    from: { opacity: 0, transform: [{ translateY: 14 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  }),
  animationDuration: 240,
  animationTimingFunction: 'ease-out',
};

/** The width of "5 − 2 = ?" and of "10 − 2 = ?", in multiples of the font size. */
const lineLength = (minuend: number) => (minuend < 10 ? 3.6 : 4.05);

export function TaskCard({ showing, layout }: { showing: Showing; layout: PlayLayout }) {
  const { task, kind } = showing;
  const { width, taskHeight: height, perRow } = layout;
  // The check goes beside the task in landscape, and below it in portrait.
  const size = Math.floor(Math.min(height * 0.82, width / (perRow === 10 ? 6.4 : 4.6)));
  // Set from the left rather than centred, so that nothing shifts when the "?" becomes a digit.
  const indent = (width - size * lineLength(task.minuend)) / 2;
  const check = size * (perRow === 10 ? 0.8 : 0.7);
  const besideOrBelow =
    perRow === 10
      ? { left: width - indent + check * 0.2 }
      : {
          left: (width - check) / 2,
          bottom: Math.max(-check / 4, (height - size) / 4 - check / 2),
        };

  return (
    <Panel style={[styles.card, { height }, kind === 'right' && styles.right]}>
      <Motion effect={arrive} reduced={fadeIn} style={{ marginLeft: indent }}>
        <Numeral testID="task" size={size}>
          {`${task.minuend} − ${task.subtrahend} = `}
          <Text style={kind === 'asking' ? styles.unknown : styles.known}>
            {kind === 'asking' ? '?' : difference(task)}
          </Text>
        </Numeral>
      </Motion>
      {kind === 'right' && (
        <Badge
          testID="feedback-right"
          label="Right"
          icon="check"
          color={palette.right}
          size={check}
          style={[styles.check, besideOrBelow]}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, justifyContent: 'center' },
  right: { backgroundColor: tones.green.tint },
  unknown: { color: palette.unknown },
  known: { color: palette.right },
  check: { position: 'absolute' },
});
