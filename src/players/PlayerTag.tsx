import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { useStage } from '@/components/useStage';
import { space } from '@/constants/theme';
import type { Player } from '@/types/records';
import { PlayerName } from './PlayerName';

/** Says whose screen it is. */
export function PlayerTag({ player, animal = true }: { player: Player; animal?: boolean }) {
  const { control, width } = useStage();
  return (
    <View style={styles.tag}>
      {animal && <Picture name={player.avatar} size={control * 0.66} />}
      <PlayerName name={player.name} size={width < 480 ? 17 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
