import { StyleSheet } from 'react-native';
import { Words } from '@/components/Typography';

/** A name on a child's screen. A long one is set smaller and wraps, and is never cut short. */
export function PlayerName({ name, size }: { name: string; size: number }) {
  return (
    <Words
      maxFontSizeMultiplier={1.2}
      style={[styles.name, { fontSize: name.length > 10 ? size * 0.74 : size }]}
    >
      {name}
    </Words>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%', textAlign: 'center' } });
