import FontAwesome from '@expo/vector-icons/FontAwesome';
import { createContext, use } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { palette } from '@/constants/theme';

/** Each icon's glyph, and a symbol that stands in for it, since a child has no label to go by. */
const ICONS = {
  add: ['plus', '+'],
  alert: ['exclamation-triangle', '!'],
  back: ['arrow-left', '←'],
  book: ['book', '≡'],
  check: ['check', '✓'],
  cross: ['times', '✕'],
  down: ['arrow-down', '↓'],
  edit: ['pencil', '✎'],
  footprint: ['paw', '·'],
  gear: ['cog', '✲'],
  home: ['home', '⌂'],
  link: ['external-link', '→'],
  lock: ['lock', '⊠'],
  next: ['arrow-right', '→'],
  pause: ['pause', '‖'],
  play: ['play', '►'],
  returning: ['refresh', '↺'],
  retry: ['repeat', '↻'],
  star: ['star', '★'],
  starOutline: ['star-o', '☆'],
  subtract: ['minus', '−'],
  trash: ['trash', '✕'],
  unlocked: ['unlock', '✓'],
} as const satisfies Record<string, [keyof typeof FontAwesome.glyphMap, string]>;

export type IconName = keyof typeof ICONS;

export const ICON_FONT = FontAwesome.font;

export const IconFontContext = createContext<'loading' | 'loaded' | 'failed'>('loaded');

interface Props {
  name: IconName;
  size: number;
  color?: string;
}

export function Icon({ name, size, color = palette.ink }: Props) {
  const font = use(IconFontContext);
  const [glyph, standIn] = ICONS[name];
  return (
    <View aria-hidden style={[styles.box, { minWidth: size, height: size }]}>
      {font === 'loaded' && <FontAwesome name={glyph} size={size} color={color} />}
      {font === 'failed' && (
        <Text allowFontScaling={false} style={{ color, fontSize: size, lineHeight: size }}>
          {standIn}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
