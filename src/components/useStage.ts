import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, target } from '@/constants/theme';

/** The room that a screen has below its top bar, inside the safe area. */
export function useStage() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const shortSide = Math.min(window.width, window.height);
  const gap = shortSide < 360 ? space.sm : shortSide < 600 ? 12 : space.lg;
  const control = shortSide < 360 ? target.snug : target.roomy;
  const padding = {
    paddingTop: insets.top + gap * 0.75,
    paddingBottom: Math.max(insets.bottom, gap),
    paddingLeft: Math.max(insets.left, gap),
    paddingRight: Math.max(insets.right, gap),
  };
  return {
    width: window.width - padding.paddingLeft - padding.paddingRight,
    height: window.height - padding.paddingTop - padding.paddingBottom - control - gap,
    landscape: window.width > window.height,
    gap,
    /** The size of a button in the top bar, and so the bar's height. */
    control,
    padding,
  };
}
