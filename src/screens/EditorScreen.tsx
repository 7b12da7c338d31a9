import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Back } from '@/components/Back';
import { LabelledButton } from '@/components/Buttons';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Words } from '@/components/Typography';
import { useStage } from '@/components/useStage';
import { REPEATS, TASKS_PER_GAME } from '@/constants/players';
import { tones } from '@/constants/theme';
import { AvatarChoice } from '@/players/AvatarChoice';
import { NameField } from '@/players/NameField';
import { PlayerConfirmation, type Removal } from '@/players/PlayerConfirmation';
import { Stepper } from '@/players/Stepper';
import { useDeletePlayer } from '@/players/useDeletePlayer';
import { useDraft } from '@/players/useDraft';
import { missesAllowed } from '@/practice/rules';
import { usePlayer, useSaveStore } from '@/state/useSave';
import type { ScreenProps } from '@/types/routes';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  // Sideways, the keyboard leaves little but the top bar, so the name joins Save there. This goes
  // by width alone, because a browser's keyboard changes the height.
  const nameInBar = useStage().width >= 500;
  const store = useSaveStore();
  const saved = usePlayer(route.params?.playerId);
  const { draft, change, save, noting, problem, nameRefused } = useDraft(saved);
  const deletePlayer = useDeletePlayer();
  const [removal, setRemoval] = useState<Removal>();
  const [wasReset, setWasReset] = useState(false);

  function ask(about: Removal) {
    Keyboard.dismiss();
    setRemoval(about);
  }

  function remove() {
    setRemoval(undefined);
    if (removal === 'reset') setWasReset(noting(store.resetScores(draft.id)));
    else noting(deletePlayer(draft.id));
  }

  const name = (
    <NameField value={draft.name} refused={nameRefused} onChange={(name) => change({ name })} />
  );

  return (
    <Screen
      testID="screen-editor"
      lead={<Back adult />}
      title={nameInBar && name}
      actions={
        <LabelledButton
          testID="save-player"
          label="Save"
          icon="check"
          tone={tones.green}
          onPress={() => save() && navigation.goBack()}
        />
      }
      cover={
        saved &&
        removal && (
          <PlayerConfirmation
            removal={removal}
            name={saved.name}
            onConfirm={remove}
            onCancel={() => setRemoval(undefined)}
          />
        )
      }
    >
      {!nameInBar && <View>{name}</View>}
      {problem && (
        <Words testID="editor-problem" role="alert" look="warning" style={styles.problem}>
          {problem}
        </Words>
      )}
      <Page>
        <AvatarChoice value={draft.avatar} onChange={(avatar) => change({ avatar })} />
        <View style={styles.row}>
          <Stepper
            id="tasks"
            label="Tasks per game"
            note={`Different tasks in one game. ${allowance(draft.tasksPerGame)}`}
            range={TASKS_PER_GAME}
            value={draft.tasksPerGame}
            onChange={(tasksPerGame) => change({ tasksPerGame })}
          />
          <Stepper
            id="repeats"
            label="Repeats"
            note="Right answers that a missed task needs before it is done."
            range={REPEATS}
            value={draft.repeats}
            onChange={(repeats) => change({ repeats })}
          />
        </View>
        {saved && (
          <View style={[styles.row, styles.removals]}>
            <LabelledButton
              testID="reset-scores"
              label="Reset scores"
              icon="retry"
              onPress={() => ask('reset')}
            />
            <LabelledButton
              testID="delete-player"
              label="Delete"
              icon="trash"
              onPress={() => ask('delete')}
            />
            {wasReset && <Words role="alert">The scores are reset.</Words>}
          </View>
        )}
      </Page>
    </Screen>
  );
}

function allowance(tasks: number): string {
  const misses = missesAllowed(tasks);
  return `Passing allows ${misses === 0 ? 'no' : misses} ${misses === 1 ? 'miss' : 'misses'}.`;
}

const styles = StyleSheet.create({
  problem: { flexShrink: 0, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  removals: { alignItems: 'center' },
});
