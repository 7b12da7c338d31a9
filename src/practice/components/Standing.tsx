import { StyleSheet } from 'react-native';
import { Badge } from '@/components/Badge';
import { palette, tones, type Tone } from '@/constants/theme';

/** How a level or a game stands. The next thing to play is always open. */
export type Standing = 'locked' | 'open' | 'next';

export const standingTones: Record<Standing, Tone> = {
  locked: tones.resting,
  open: tones.plain,
  next: { ...tones.green, face: palette.grass },
};

export const standingOf = (open: boolean, next: boolean): Standing =>
  next ? 'next' : open ? 'open' : 'locked';

/** A padlock on what is locked, and a play sign on the next thing to play. */
export function StandingMark({ standing, size }: { standing: Standing; size: number }) {
  if (standing === 'open') return null;
  return standing === 'locked' ? (
    <Badge testID="lock" icon="lock" color={palette.softInk} size={size} />
  ) : (
    <Badge icon="play" color={palette.right} size={size} style={styles.play} />
  );
}

// A triangle looks centred only when it is a little to the right.
const styles = StyleSheet.create({ play: { paddingLeft: 3 } });
