import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Back } from '@/components/Back';
import { LabelledButton } from '@/components/Buttons';
import { Confirmation } from '@/components/Confirmation';
import { Page } from '@/components/Page';
import { Screen } from '@/components/Screen';
import { Title } from '@/components/Typography';
import { useStage } from '@/components/useStage';
import { space, tones } from '@/constants/theme';
import { PlayerConfirmation } from '@/players/PlayerConfirmation';
import { PlayerRow } from '@/players/PlayerRow';
import { SaveNotice } from '@/state/SaveNotice';
import { useDeletePlayer } from '@/players/useDeletePlayer';
import { useSave, useSaveStore } from '@/state/useSave';
import type { ScreenProps } from '@/types/routes';

type Asking = { about: 'player'; id: string } | { about: 'damaged copy' } | null;

export function PlayersScreen({ navigation }: ScreenProps<'Players'>) {
  const roomy = useStage().width >= 540;
  const store = useSaveStore();
  const players = useSave((state) => state.players);
  const deletePlayer = useDeletePlayer();
  const [asking, setAsking] = useState<Asking>(null);

  const edit = useCallback(
    (playerId: string) => navigation.navigate('Editor', { playerId }),
    [navigation],
  );
  const askToDelete = useCallback((id: string) => setAsking({ about: 'player', id }), []);
  const answers = (act: () => void) => ({
    onCancel: () => setAsking(null),
    onConfirm() {
      setAsking(null);
      act();
    },
  });

  const chosen = asking?.about === 'player' && players.find(({ id }) => id === asking.id);
  const cover = chosen ? (
    <PlayerConfirmation
      removal="delete"
      name={chosen.name}
      {...answers(() => deletePlayer(chosen.id))}
    />
  ) : (
    asking?.about === 'damaged copy' && (
      <Confirmation
        question="Erase the damaged copy?"
        consequence="The players listed here keep their progress. Anything that only the damaged copy holds is lost for good."
        verb="erase"
        {...answers(store.eraseDamaged)}
      />
    )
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
        <SaveNotice onErase={() => setAsking({ about: 'damaged copy' })} />
        {players.map((player) => (
          <PlayerRow key={player.id} player={player} onEdit={edit} onDelete={askToDelete} />
        ))}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
