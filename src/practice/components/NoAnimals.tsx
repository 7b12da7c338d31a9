import { StyleSheet, View } from 'react-native';
import { Picture } from '@/components/Picture';
import { palette, radius } from '@/constants/theme';

/** An animal struck through. A full red ring would say "do not tap". */
export function NoAnimals({ size }: { size: number }) {
  return (
    <View style={styles.centre}>
      <Picture name="zebra" size={size} />
      <View style={[styles.stroke, { width: size * 1.25, height: size * 0.17 }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  stroke: {
    position: 'absolute',
    transform: [{ rotate: '-45deg' }],
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: palette.card,
    backgroundColor: palette.wrong,
  },
});
