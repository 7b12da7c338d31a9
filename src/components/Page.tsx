import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { Scroller } from './Scroller';

/** The column that an adult's screen keeps to, however wide the window is. */
export const pageColumn: ViewStyle = {
  width: '100%',
  maxWidth: 860,
  alignSelf: 'center',
  paddingHorizontal: space.xs,
};

/** The part of an adult's screen that scrolls. What follows it stays in view. */
export function Page({ children }: { children: ReactNode }) {
  return (
    <Scroller
      style={styles.page}
      contentContainerStyle={[pageColumn, styles.content]}
      automaticallyAdjustKeyboardInsets
      // The return key saves, and an iPhone's keyboard has no other key that puts it away.
      keyboardDismissMode="interactive"
    >
      {children}
    </Scroller>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 0 },
  content: { gap: space.sm, paddingBottom: space.sm },
});
