import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/Board';
import { Raised } from '@/components/Raised';
import { Tappable } from '@/components/touch/Tappable';
import { Numeral } from '@/components/Typography';
import { palette, radius, space, target, type Tone } from '@/constants/theme';
import { NoAnimals } from './NoAnimals';
import { StandingMark, standingTones, type Standing } from './Standing';
import { Stars, starsLabel } from './Stars';

interface Props {
  game: number;
  stars: number;
  standing: Standing;
  offersNoHelp: boolean;
  /** The level's colour, which binds a game and its "no animals" button into one tile. */
  tone: Tone;
  size: Size;
  onPlay: (helpMode: boolean) => void;
}

export function GameTile({ game, stars, standing, offersNoHelp, tone, size, onPlay }: Props) {
  const locked = standing === 'locked';
  const wide = size.width > size.height;
  const side = Math.max(target.least, Math.min(80, Math.max(size.width, size.height) * 0.28));
  const unit = Math.min(size.width * 0.3, size.height * 0.4, Math.max(size.width, size.height) / 6);

  return (
    <View
      style={[
        size,
        styles.tile,
        wide && styles.row,
        offersNoHelp && { backgroundColor: tone.face },
      ]}
    >
      <Tappable
        testID={`game-${game}`}
        label={`Game ${game}, ${locked ? 'locked' : starsLabel(stars)}`}
        disabled={locked}
        style={styles.fill}
        onPress={() => onPlay(true)}
      >
        {({ pressed }) => (
          <Raised
            tone={offersNoHelp ? { ...tone, face: palette.card } : standingTones[standing]}
            pressed={pressed}
            corner={radius.card}
          >
            <View style={[styles.row, styles.heading]}>
              <Numeral size={unit * 1.12} color={locked ? palette.softInk : palette.ink}>
                {game}
              </Numeral>
              <StandingMark standing={standing} size={unit * 1.1} />
            </View>
            <View style={[styles.stars, standing === 'next' && styles.plate]}>
              <Stars earned={stars} size={unit * 0.72} />
            </View>
          </Raised>
        )}
      </Tappable>
      {offersNoHelp && (
        <Tappable
          testID={`no-help-${game}`}
          label={`Game ${game} without animals`}
          style={wide ? { width: side } : { height: side }}
          onPress={() => onPlay(false)}
        >
          {({ pressed }) => (
            <Raised tone={{ ...tone, face: tone.tint }} pressed={pressed} corner={radius.card}>
              <NoAnimals size={side * 0.74} />
            </Raised>
          )}
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 3, borderRadius: radius.card },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  heading: { alignItems: 'center', gap: space.sm },
  stars: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.round },
  plate: { backgroundColor: palette.card },
});
