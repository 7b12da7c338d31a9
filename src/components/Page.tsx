import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';

/** The scrolling column of an adult's screen. */
export function Page({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      contentContainerStyle={styles.column}
      // Otherwise the first tap on a control would only close the keyboard.
      keyboardShouldPersistTaps="always"
      automaticallyAdjustKeyboardInsets
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: 860,
    alignSelf: 'center',
    gap: 12,
    paddingHorizontal: space.xs,
    paddingBottom: space.md,
  },
});
