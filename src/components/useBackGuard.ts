import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `active`, going back by button, swipe or the system calls `onBack` and leaves the screen
 * where it is. `popTo` and `replace`, the app's own ways out, go through.
 */
export function useBackGuard(active: boolean, onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(active, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') onBack();
    else navigation.dispatch(action);
  });
}
