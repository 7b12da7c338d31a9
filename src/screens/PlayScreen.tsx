import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/Buttons';
import { Meter } from '@/components/Meter';
import { Screen } from '@/components/Screen';
import { useStage } from '@/components/useStage';
import { tones } from '@/constants/theme';
import { animalAt } from '@/practice/components/animals';
import { CountingRow } from '@/practice/components/CountingRow';
import { Pad } from '@/practice/components/Pad';
import { PauseCover } from '@/practice/components/PauseCover';
import { usePlayLayout } from '@/practice/hooks/usePlayLayout';
import { TaskCard } from '@/practice/components/TaskCard';
import { showingIn } from '@/practice/hooks/play';
import { useRun } from '@/practice/hooks/useRun';
import { hasTrophy, isFinished, scoreOf, shareDone } from '@/practice/rules';
import { useResults } from '@/state/useSave';
import { withPlayer } from './withPlayer';

export const PlayScreen = withPlayer<'Play'>(function Play({ navigation, route, player }) {
  const setup = route.params;
  const { playerId, level, game, helpMode } = setup;
  const { width, gap, control } = useStage();
  const layout = usePlayLayout(helpMode);
  const { run, phase, turn, choose, pause, resume } = useRun(setup, player);
  const results = useResults(playerId);
  const [hadTrophy] = useState(() => hasTrophy(results, level));

  // The system's Back and swipe open the pause. The app's own ways out go through.
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP' ? pause() : navigation.dispatch(action),
  );

  const finished = phase.kind === 'finished';
  useEffect(() => {
    if (finished) navigation.replace('Result', { ...setup, score: scoreOf(run), hadTrophy });
  }, [finished, navigation, setup, run, hadTrophy]);

  const paused = phase.kind === 'paused';
  const showing = showingIn(phase);

  return (
    <Screen
      testID="screen-play"
      lead={
        <RoundButton
          testID="pause"
          label="Pause"
          icon="pause"
          size={control}
          disabled={isFinished(run)}
          onPress={pause}
        />
      }
      title={
        // It leaves room on its right for the error icon.
        <View style={styles.progress}>
          <Meter
            testID="progress"
            label="Tasks done"
            percent={Math.round(100 * shareDone(run))}
            width={width - 2 * (control + gap)}
            height={20}
            color={tones.green.face}
          />
        </View>
      }
      cover={
        paused && (
          <PauseCover
            onResume={resume}
            onQuit={() => navigation.popTo('Games', { playerId, level })}
          />
        )
      }
    >
      <View
        aria-live="polite"
        style={[styles.bands, { width: layout.width, gap }, paused && styles.hidden]}
      >
        {/* A new key plays the entrance and the walk again, for each turn and after a pause. */}
        <View key={`${turn}/${paused}`} style={{ gap }}>
          <TaskCard showing={showing} layout={layout} />
          {helpMode && (
            <CountingRow task={showing.task} animal={animalAt(game + turn)} layout={layout} />
          )}
        </View>
        <Pad showing={showing} layout={layout} onChoose={choose} />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  bands: { flex: 1, alignSelf: 'center', justifyContent: 'center' },
  progress: { flex: 1 },
  hidden: { display: 'none' },
});
