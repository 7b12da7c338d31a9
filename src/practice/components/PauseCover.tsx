import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/Buttons';
import { palette, radius, space, tones } from '@/constants/theme';

interface Props {
  onResume: () => void;
  onQuit: () => void;
}

/** The two differ in shape, size, colour and icon, and the safe one is the inviting one. */
export function PauseCover({ onResume, onQuit }: Props) {
  return (
    <View style={styles.cover}>
      <RoundButton
        testID="quit"
        label="Quit this game"
        icon="cross"
        size={80}
        corner={radius.frame}
        tone={tones.coral}
        onPress={onQuit}
      />
      <RoundButton
        testID="resume"
        label="Keep playing"
        icon="play"
        size={152}
        tone={tones.green}
        onPress={onResume}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl + space.sm,
    backgroundColor: palette.canvas,
  },
});
