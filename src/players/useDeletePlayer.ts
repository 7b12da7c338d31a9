import { useNavigation } from '@react-navigation/native';
import { useSaveStore } from '@/state/useSave';
import type { ScreenProps } from '@/types/routes';

/** Deletes a player, and says whether that was saved. */
export function useDeletePlayer(): (id: string) => boolean {
  const store = useSaveStore();
  const navigation = useNavigation<ScreenProps<'Players'>['navigation']>();

  return (id) => {
    if (!store.deletePlayer(id)) return false;
    const { activePlayerId, players } = store.getState();
    navigation.popTo(id === activePlayerId || players.length === 0 ? 'Picker' : 'Players');
    return true;
  };
}
