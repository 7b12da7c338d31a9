import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { css } from 'react-native-reanimated';
import { palette, space, tones } from '@/constants/theme';
import { LabelledButton } from './Buttons';
import { fadeIn, Motion, type Effect } from './Motion';
import { Panel } from './Panel';
import { Words } from './Typography';

/** A child who guesses at the gate will get through it, but will not hold a button this long. */
const HOLD_MS = 1200;

interface Props {
  question: string;
  consequence: string;
  /** Completes "Hold to …". */
  verb: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A screen's cover that asks before something is destroyed. */
export function Confirmation({ question, consequence, verb, onConfirm, onCancel }: Props) {
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
      <Panel role="alertdialog" aria-label={question} style={styles.dialog}>
        <Words style={styles.question}>{question}</Words>
        <Words>{consequence}</Words>
        <View style={styles.buttons}>
          <LabelledButton
            testID="cancel"
            label="Cancel"
            icon="cross"
            tone={tones.purple}
            style={styles.button}
            onPress={onCancel}
          />
          <LabelledButton
            testID="confirm"
            label={`Hold to ${verb}`}
            icon="trash"
            tone={tones.resting}
            style={styles.button}
            whilePressed={<Gauge onFull={onConfirm} />}
            onActivate={onConfirm}
          />
        </View>
      </Panel>
    </ScrollView>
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
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  dialog: { width: '100%', maxWidth: 460, padding: space.lg },
  question: { fontSize: 21 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: space.sm },
  button: { flexGrow: 1 },
  gauge: { ...StyleSheet.absoluteFillObject, backgroundColor: tones.coral.face },
});
