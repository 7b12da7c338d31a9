import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { palette, radius } from '@/constants/theme';
import type { Avatar } from '@/types/records';
import { difference, span, type Task } from '../rules';
import type { PlayLayout } from '../hooks/usePlayLayout';
import { Walker } from './Walker';

/** Time to see them all before any leave. */
const BEAT_MS = 600;

/** The last to leave sets off at most this long after the first. */
const SPREAD_MS = 400;

interface Props {
  task: Task;
  animal: Avatar;
  layout: PlayLayout;
}

/** `a` animals in fixed places, of which the last `b` walk off. */
export const CountingRow = memo(function CountingRow({ task, animal, layout }: Props) {
  const { minuend, subtrahend } = task;
  const { width, meadowHeight: height } = layout;
  const { size, rows, placeOf } = arrange(minuend, layout);
  const staying = difference(task);
  const leaving = span(staying, minuend - 1);
  // All walk equally far, so that none overtakes another.
  const distance = width - Math.min(...leaving.map((index) => placeOf(index).left));
  const stagger = Math.min(160, SPREAD_MS / subtrahend);

  return (
    <View
      accessible
      role="img"
      aria-label={`${minuend} animals, and ${subtrahend} walking away`}
      style={[styles.meadow, { height }]}
    >
      <View style={[styles.grass, { top: placeOf(0).top + size * (rows === 1 ? 0.62 : 0.5) }]} />
      {span(0, staying - 1).map((index) => (
        <View key={index} testID="animal-staying" style={[styles.place, placeOf(index)]}>
          <Picture name={animal} size={size} />
        </View>
      ))}
      {leaving.map((index) => (
        <View key={index} style={[styles.place, placeOf(index)]}>
          <Walker
            animal={animal}
            size={size}
            distance={distance}
            delay={BEAT_MS + (minuend - 1 - index) * stagger}
          />
        </View>
      ))}
    </View>
  );
});

/** Centres the herd in fives: a gap after the fifth in one row, or a second row under the first. */
function arrange(count: number, { width, meadowHeight, perRow }: PlayLayout) {
  const rows = Math.ceil(count / perRow);
  const column = (index: number) => (index % perRow) + (index % perRow >= 5 ? 0.5 : 0);
  const pitch = Math.min(width / (column(perRow - 1) + 1.4), (meadowHeight * 0.92) / (10 / perRow));
  const size = Math.floor(pitch * 0.92);
  const left = (width - column(Math.min(count, perRow) - 1) * pitch - size) / 2;
  const top = (meadowHeight - (rows - 1) * pitch - size) / 2;
  const placeOf = (index: number) => ({
    left: left + column(index) * pitch,
    top: top + Math.floor(index / perRow) * pitch,
  });
  return { size, rows, placeOf };
}

const styles = StyleSheet.create({
  meadow: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.sky },
  grass: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.grass },
  place: { position: 'absolute' },
});
