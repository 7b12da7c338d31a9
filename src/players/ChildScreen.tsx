import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Back } from '@/components/Back';
import { Picture } from '@/components/Picture';
import { Screen } from '@/components/Screen';
import { useStage } from '@/components/useStage';
import { space } from '@/constants/theme';
import type { Player } from '@/types/records';
import { PlayerName } from './PlayerName';

interface Props {
  testID: string;
  player: Player;
  actions?: ReactNode;
  children: ReactNode;
}

/** A child's screen, with a way back and a top bar that shows whose it is. */
export function ChildScreen({ player, actions, ...screen }: Props) {
  const { control, width } = useStage();
  return (
    <Screen
      {...screen}
      lead={<Back />}
      title={
        <View style={styles.tag}>
          <Picture name={player.avatar} size={control * 0.66} />
          <PlayerName name={player.name} size={width < 480 ? 17 : 22} />
        </View>
      }
      // As wide as Back even when empty, so that the name is centred.
      actions={<View style={{ minWidth: control }}>{actions}</View>}
    />
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
