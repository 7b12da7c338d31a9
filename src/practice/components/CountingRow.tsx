import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fadeIn, Motion } from '@/components/Motion';
import { Picture } from '@/components/Picture';
import { palette, radius } from '@/constants/theme';
import type { Avatar } from '@/types/records';
import type { PlayLayout } from '../hooks/usePlayLayout';
import { departureMs, difference, span, type Feedback, type Question, type Task } from '../rules';
import { Count } from './Count';
import { EmptyPlace } from './EmptyPlace';
import { arrangeHerd, type Herd } from './herd';
import { Walker } from './Walker';

/** A place shows once its animal has stepped out of it. */
const STEP_OUT_MS = 300;

interface Props {
  question: Question;
  feedback: Feedback | null;
  animal: Avatar;
  layout: PlayLayout;
}

/** `a` animals in fixed places, of which the last `b` walk off. An answer ends the walk. */
export const CountingRow = memo(function CountingRow({
  question,
  feedback,
  animal,
  layout,
}: Props) {
  const { task, turn } = question;
  const herd = useMemo(() => arrangeHerd(task.minuend, layout), [task, layout]);
  // The count has a lead-in, so it need not hold up the frame that shows the miss.
  const missed = feedback?.kind === 'wrong';
  const counting = useDeferredValue(missed) && missed;

  return (
    <View
      accessible
      role="img"
      aria-label={`${task.minuend} animals, and ${task.subtrahend} walking away`}
      style={[styles.meadow, { height: layout.meadowHeight }]}
    >
      <Stayers task={task} herd={herd} animal={animal} />
      {feedback ? (
        <EmptyPlaces task={task} herd={herd} />
      ) : (
        <Walk key={turn} task={task} herd={herd} animal={animal} />
      )}
      {counting && <Count task={task} herd={herd} />}
    </View>
  );
});

interface PartProps {
  task: Task;
  herd: Herd;
  animal: Avatar;
}

/** The places that empty, in the order that they do: from the last, so that nobody overtakes. */
const leaversOf = (task: Task) => span(difference(task), task.minuend - 1).reverse();

const Stayers = memo(function Stayers({ task, herd, animal }: PartProps) {
  return (
    <>
      <View style={[styles.grass, { top: herd.horizon }]} />
      {span(0, difference(task) - 1).map((index) => (
        <View key={index} testID="animal-staying" style={[styles.place, herd.placeOf(index)]}>
          <Picture name={animal} size={herd.size} />
        </View>
      ))}
    </>
  );
});

function Walk({ task, herd, animal }: PartProps) {
  const leavers = leaversOf(task).map((index, turn) => ({
    style: [styles.place, herd.placeOf(index)],
    delay: departureMs(task, turn),
  }));
  return (
    <>
      {leavers.map(({ style, delay }) => (
        <Motion key={delay} effect={fadeIn} delay={delay + STEP_OUT_MS} style={style}>
          <EmptyPlace size={herd.size} />
        </Motion>
      ))}
      {leavers.map((leaver) => (
        <Walker key={leaver.delay} animal={animal} size={herd.size} {...leaver} />
      ))}
    </>
  );
}

const EmptyPlaces = memo(function EmptyPlaces({ task, herd }: Omit<PartProps, 'animal'>) {
  return leaversOf(task).map((index) => (
    <View key={index} style={[styles.place, herd.placeOf(index)]}>
      <EmptyPlace size={herd.size} />
    </View>
  ));
});

const styles = StyleSheet.create({
  meadow: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.sky },
  grass: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.grass },
  place: { position: 'absolute' },
});
