import { memo, use, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import type { Size } from '@/components/Board';
import { Raised } from '@/components/Raised';
import { Tappable } from '@/components/touch/Tappable';
import { TapZoneContext } from '@/components/touch/TapZone';
import { Numeral } from '@/components/Typography';
import { palette, radius, tones } from '@/constants/theme';
import type { Showing } from '../hooks/play';
import { difference, span } from '../rules';
import type { PlayLayout } from '../hooks/usePlayLayout';

interface Props {
  showing: Showing;
  layout: PlayLayout;
  onChoose: (value: number) => void;
}

/** Feedback shuts and veils the pad as a whole, so that only the one or two marked keys redraw. */
export function Pad({ showing, layout, onChoose }: Props) {
  const screen = use(TapZoneContext);
  const open = screen.open && showing.kind === 'asking';
  const zone = useMemo(() => ({ ...screen, open }), [screen, open]);

  function lookOf(value: number): Look {
    if (showing.kind === 'asking') return 'plain';
    if (value === showing.chosen) return showing.kind;
    return value === difference(showing.task) ? 'missed' : 'plain';
  }

  return (
    <TapZoneContext value={zone}>
      <View style={[styles.pad, { rowGap: layout.keyGap }]}>
        {span(1, 10).map((value) => (
          <Key
            key={value}
            value={value}
            look={lookOf(value)}
            size={layout.key}
            onChoose={onChoose}
          />
        ))}
        {!open && <View style={styles.veil} />}
      </View>
    </TapZoneContext>
  );
}

const KEY_TONES = {
  plain: tones.plain,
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
      style={[size, look !== 'plain' && styles.aboveVeil]}
      onPress={() => onChoose(value)}
    >
      {({ pressed }) => (
        <Raised
          tone={KEY_TONES[look]}
          pressed={pressed}
          corner={Math.min(radius.button, side * 0.3)}
          style={look === 'missed' && styles.ringed}
        >
          <Numeral size={side * 0.58}>{value}</Numeral>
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
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  pad: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  veil: { ...StyleSheet.absoluteFillObject, backgroundColor: palette.veil, pointerEvents: 'none' },
  aboveVeil: { zIndex: 1 },
  ringed: { borderWidth: 4, borderColor: palette.right },
  cross: { position: 'absolute' },
});
