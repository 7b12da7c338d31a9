import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardShadow, palette, radius, space } from '@/constants/theme';

/** A white card. */
export function Panel({ style, ...view }: ViewProps) {
  return <View style={[styles.panel, style]} {...view} />;
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: cardShadow,
  },
});
