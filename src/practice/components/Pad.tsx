import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import type { Size } from '@/components/Board';
import { Raised } from '@/components/Raised';
import { Tappable } from '@/components/touch/Tappable';
import { Numeral } from '@/components/Type';
import { palette, radius, tones } from '@/constants/theme';
import type { Showing } from '../hooks/play';
import { difference, span } from '../rules';
import type { PlayLayout } from './playLayout';

interface Props {
  showing: Showing;
  layout: PlayLayout;
  onChoose: (value: number) => void;
}

export function Pad({ showing, layout, onChoose }: Props) {
  const { perRow, key, keyGap } = layout;

  function lookOf(value: number): Look {
    if (showing.kind === 'asking') return 'ready';
    if (value === showing.chosen) return showing.kind;
    return value === difference(showing.task) ? 'missed' : 'resting';
  }

  return (
    <View style={{ gap: keyGap }}>
      {span(0, 10 / perRow - 1).map((row) => (
        <View key={row} style={styles.row}>
          {span(row * perRow + 1, (row + 1) * perRow).map((value) => (
            <Key key={value} value={value} look={lookOf(value)} size={key} onChoose={onChoose} />
          ))}
        </View>
      ))}
    </View>
  );
}

const KEY_TONES = {
  ready: tones.plain,
  resting: tones.resting,
  right: tones.green,
  wrong: tones.coral,
  /** The right key, when another was pressed. */
  missed: tones.green,
};

type Look = keyof typeof KEY_TONES;

interface KeyProps extends Pick<Props, 'onChoose'> {
  value: number;
  look: Look;
  size: Size;
}

const Key = memo(function Key({ value, look, size, onChoose }: KeyProps) {
  const side = Math.min(size.width, size.height);
  const badge = Math.max(26, side * 0.46);
  return (
    <Tappable
      testID={`key-${value}`}
      label={`${value}`}
      disabled={look !== 'ready'}
      style={size}
      onPress={() => onChoose(value)}
    >
      {({ pressed, ignoring }) => {
        const shown = look === 'ready' && ignoring ? 'resting' : look;
        return (
          <Raised
            tone={KEY_TONES[shown]}
            pressed={pressed}
            corner={Math.min(radius.button, side * 0.3)}
            style={look === 'missed' && styles.ringed}
          >
            <Numeral size={side * 0.58} color={shown === 'resting' ? palette.softInk : palette.ink}>
              {value}
            </Numeral>
            {look === 'wrong' && (
              // Centred on its key: in a corner it would seem to mark the neighbour too.
              <Badge
                testID="feedback-wrong"
                label="Not right"
                icon="cross"
                color={palette.wrong}
                size={badge}
                style={[styles.cross, { top: -badge * 0.5 }]}
              />
            )}
          </Raised>
        );
      }}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ringed: { borderWidth: 4, borderColor: palette.right },
  cross: { position: 'absolute' },
});
