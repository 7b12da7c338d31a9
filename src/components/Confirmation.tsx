import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';
import { palette, space, tones } from '@/constants/theme';
import { LabelledButton } from './Buttons';
import { fadeIn, Motion, type Effect } from './Motion';
import { Panel } from './Panel';
import { Scroller } from './Scroller';
import { Words } from './Typography';
import { useAnnouncement } from './useAnnouncement';
import { useBackGuard } from './useBackGuard';
import { useStage } from './useStage';

/** A child who guesses at the gate will get through it, but will not hold a button this long. */
const HOLD_MS = 1200;

interface Props {
  question: string;
  consequence: string;
  /** What the question is about. */
  subject: { picture: ReactNode; label: string };
  /** The words on the button that goes ahead. */
  answer: string;
  /** Whether that button has to be held. */
  held: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A screen's cover that asks before something is destroyed. Going back cancels it. */
export function Confirmation(props: Props) {
  const { question, consequence, subject, answer, held, onConfirm, onCancel } = props;
  const { gap } = useStage();
  useBackGuard(true, onCancel);
  useAnnouncement(`${question} ${consequence}`);

  return (
    <Scroller
      style={styles.scrim}
      contentContainerStyle={[styles.centre, { paddingVertical: gap }]}
    >
      <Panel
        role="alertdialog"
        aria-label={question}
        style={[styles.dialog, { paddingVertical: Math.min(space.lg, 2 * gap) }]}
      >
        <View style={styles.heading}>
          <View accessible role="img" aria-label={subject.label}>
            {subject.picture}
          </View>
          <Words style={styles.question}>{question}</Words>
        </View>
        <Words>{consequence}</Words>
        <View style={styles.buttons}>
          <LabelledButton
            testID="cancel"
            label="Cancel"
            icon="cross"
            tone={tones.purple}
            style={styles.cancel}
            onPress={onCancel}
          />
          <LabelledButton
            testID="confirm"
            label={answer}
            icon="trash"
            tone={tones.coral}
            whilePressed={held && <Gauge onFull={onConfirm} />}
            onPress={held ? undefined : onConfirm}
            onActivate={onConfirm}
          />
        </View>
      </Panel>
    </Scroller>
  );
}

const fill: Effect = {
  animationName: css.keyframes({
    from: { transform: [{ translateX: '-100%' }] },
    to: { transform: [{ translateX: '0%' }] },
  }),
  animationDuration: HOLD_MS,
  animationTimingFunction: 'linear',
};

const deepen: Effect = { ...fadeIn, animationDuration: HOLD_MS };

/** Fills for as long as it is mounted. */
function Gauge({ onFull }: { onFull: () => void }) {
  const latest = useRef(onFull);
  useEffect(() => {
    latest.current = onFull;
  });
  useEffect(() => {
    const timer = setTimeout(() => latest.current(), HOLD_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Motion effect={fill} reduced={deepen} style={styles.gauge} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
  },
  dialog: { width: '100%', maxWidth: 460, paddingHorizontal: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  question: { fontSize: 21 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    marginTop: space.sm,
  },
  // Never the narrower button: where it would be, it takes a line of its own.
  cancel: { flexGrow: 1, minWidth: 176 },
  gauge: { ...StyleSheet.absoluteFillObject, backgroundColor: tones.coral.tint },
});
