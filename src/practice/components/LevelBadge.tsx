import { StyleSheet, View } from 'react-native';
import type { Size } from '@/components/Board';
import { Picture } from '@/components/Picture';
import { Raised } from '@/components/Raised';
import { Tappable } from '@/components/touch/Tappable';
import { Numeral } from '@/components/Type';
import { animalTones } from '@/constants/art';
import { EDGE_DEPTH, radius, tones } from '@/constants/theme';
import { span } from '../rules';
import { levelAnimal } from './animals';
import { StandingMark, standingTones, type Standing } from './Standing';

const PADDING = 7;

interface Props {
  level: number;
  standing: Standing;
  trophy: boolean;
  size: Size;
  onPress: () => void;
}

export function LevelBadge({ level, standing, trophy, size, onPress }: Props) {
  const locked = standing === 'locked';
  const animal = levelAnimal(level);
  const footer = Math.min(52, size.height * 0.29);
  const frame = {
    width: size.width - 2 * PADDING,
    height: size.height - EDGE_DEPTH - 2 * PADDING - footer,
  };
  // As large as the herd can be in one, two or three rows.
  const animalSize = Math.max(
    ...[1, 2, 3].map((rows) =>
      Math.min((frame.width - 8) / Math.ceil(level / rows), (frame.height - 6) / rows),
    ),
  );

  return (
    <Tappable
      testID={`level-${level}`}
      label={`Level ${level}${locked ? ', locked' : ''}${trophy ? ', trophy earned' : ''}`}
      disabled={locked}
      style={size}
      onPress={onPress}
    >
      {({ pressed }) => (
        <Raised tone={standingTones[standing]} pressed={pressed} corner={radius.card}>
          <View
            style={[
              styles.frame,
              frame,
              { backgroundColor: (locked ? tones.resting : animalTones[animal]).tint },
            ]}
          >
            {span(1, level).map((count) => (
              <View key={count} style={locked && styles.faded}>
                <Picture name={animal} size={Math.floor(animalSize)} />
              </View>
            ))}
          </View>
          <View style={[styles.footer, { width: frame.width - 8, height: footer }]}>
            <Numeral size={footer * 0.78} style={{ width: footer * 0.9 }}>
              {level}
            </Numeral>
            <StandingMark standing={standing} size={footer} />
            <Picture name={trophy ? 'trophy' : 'trophyOutline'} size={footer * 0.9} />
          </View>
        </Raised>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    borderRadius: radius.frame,
  },
  faded: { opacity: 0.45 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 3,
    marginBottom: -3,
  },
});
