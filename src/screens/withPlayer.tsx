import { useEffect, type ComponentType } from 'react';
import { usePlayer } from '@/state/useSave';
import type { Player } from '@/types/records';
import type { ScreenProps } from '@/types/routes';

type PlayerRoute = 'Levels' | 'Games' | 'Play' | 'Result' | 'Trophies';

/** Gives a screen its player, and leaves for the picker if another tab deletes that player. */
export function withPlayer<Name extends PlayerRoute>(
  Content: ComponentType<ScreenProps<Name> & { player: Player }>,
) {
  return function PlayerScreen(props: ScreenProps<Name>) {
    const { navigation, route } = props as unknown as ScreenProps<PlayerRoute>;
    const player = usePlayer(route.params.playerId);

    useEffect(() => {
      if (!player) navigation.popTo('Picker');
    }, [navigation, player]);

    return player && <Content {...props} player={player} />;
  };
}
