import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Back } from '@/components/Back';
import { LabelledButton } from '@/components/Buttons';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Title } from '@/components/Typography';
import { useStage } from '@/components/useStage';
import { space, tones } from '@/constants/theme';
import { PlayerConfirmation } from '@/players/PlayerConfirmation';
import { PlayerRow } from '@/players/PlayerRow';
import { SaveNotice } from '@/state/SaveNotice';
import { useDeletePlayer } from '@/players/useDeletePlayer';
import { useSave } from '@/state/useSave';
import type { ScreenProps } from '@/types/routes';

export function PlayersScreen({ navigation }: ScreenProps<'Players'>) {
  const roomy = useStage().width >= 540;
  const players = useSave((state) => state.players);
  const deletePlayer = useDeletePlayer();
  const [chosenId, setChosenId] = useState<string>();

  const edit = useCallback(
    (playerId: string) => navigation.navigate('Editor', { playerId }),
    [navigation],
  );

  const chosen = players.find(({ id }) => id === chosenId);
  const cover = chosen && (
    <PlayerConfirmation
      removal="delete"
      name={chosen.name}
      onCancel={() => setChosenId(undefined)}
      onConfirm={() => {
        setChosenId(undefined);
        deletePlayer(chosen.id);
      }}
    />
  );

  // Above the list, so that they stay in reach however long the class is.
  const actions = (
    <View style={styles.actions}>
      <LabelledButton
        testID="open-references"
        label="References"
        icon="book"
        onPress={() => navigation.navigate('References')}
      />
      <LabelledButton
        testID="add-player"
        label="Add a player"
        text="Add"
        icon="add"
        tone={tones.purple}
        onPress={() => navigation.navigate('Editor')}
      />
    </View>
  );

  return (
    <Screen
      testID="screen-players"
      lead={<Back adult />}
      title={<Title>Players</Title>}
      actions={roomy && actions}
      cover={cover}
    >
      {!roomy && actions}
      <Page>
        <SaveNotice />
        {players.map((player) => (
          <PlayerRow key={player.id} player={player} onEdit={edit} onDelete={setChosenId} />
        ))}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
