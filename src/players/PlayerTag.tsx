import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { useStage } from '@/components/useStage';
import { space } from '@/constants/theme';
import type { Player } from '@/types/records';
import { PlayerName } from './PlayerName';

/** Shows in the top bar whose screen this is. */
export function PlayerTag({ player }: { player: Player }) {
  const { control, width } = useStage();
  return (
    <View style={styles.tag}>
      <Picture name={player.avatar} size={control * 0.66} />
      <PlayerName name={player.name} size={width < 480 ? 17 : 22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
