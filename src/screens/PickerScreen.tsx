import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/Buttons';
import { Screen } from '@/components/Screen';
import { useStage } from '@/components/useStage';
import { radius, space, tones } from '@/constants/theme';
import { Nudge } from '@/players/Nudge';
import { PlayerTile } from '@/players/PlayerTile';
import { useSave, useSaveStore } from '@/state/useSave';
import type { ScreenProps } from '@/types/routes';

/** Room for a browser's scroll bar. */
const SCROLL_BAR = 16;

export function PickerScreen({ navigation }: ScreenProps<'Picker'>) {
  const { width, height, gap, control } = useStage();
  const focused = useIsFocused();
  const store = useSaveStore();
  const players = useSave((state) => state.players);
  // A save that cannot be shown is no fresh install: the gear leads to the explanation.
  const troubled = useSave((state) => state.blocked !== null || state.loss !== null);
  const fresh = players.length === 0 && !troubled;

  const pickPlayer = useCallback(
    (playerId: string) => {
      store.pickPlayer(playerId);
      navigation.navigate('Levels', { playerId });
    },
    [navigation, store],
  );

  const room = width - SCROLL_BAR + gap;
  const leastWidth = Math.min(height * 0.45, players.length < 4 ? 220 : 140);
  const columns = Math.max(2, Math.floor(room / (leastWidth + gap)));
  const tileWidth = Math.floor(room / columns - gap);

  const add = (size: number) => (
    <RoundButton
      testID="add-player"
      label="Add a player"
      icon="add"
      size={size}
      corner={radius.tile}
      tone={tones.purple}
      onPress={() => navigation.navigate('Gate', { target: 'Editor' })}
    />
  );
  const gear = (
    <RoundButton
      testID="open-players"
      label="Manage players"
      icon="gear"
      size={control}
      onPress={() => navigation.navigate('Gate', { target: 'Players' })}
    />
  );

  return (
    <Screen testID="screen-picker" first actions={!fresh && gear}>
      {fresh ? (
        <View style={[styles.welcome, { paddingBottom: control + gap }]}>
          <Nudge moving={focused} />
          {add(Math.min(200, height * 0.6))}
        </View>
      ) : (
        <ScrollView contentContainerStyle={[styles.tiles, { gap, paddingBottom: control / 2 }]}>
          {players.map((player) => (
            <PlayerTile key={player.id} player={player} width={tileWidth} onPick={pickPlayer} />
          ))}
          <View style={[styles.centre, { width: tileWidth }]}>{add(tileWidth * 0.62)}</View>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  tiles: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
  },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
