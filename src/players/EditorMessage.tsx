import { StyleSheet } from 'react-native';
import { Words } from '@/components/Typography';
import { useAnnouncement } from '@/components/useAnnouncement';

interface Props {
  text: string;
  isProblem: boolean;
}

/** What came of an adult's action, shown and spoken. It never scrolls, so its size has a limit. */
export function EditorMessage({ text, isProblem }: Props) {
  useAnnouncement(text);
  return (
    <Words
      testID={isProblem ? 'editor-problem' : 'editor-success'}
      look={isProblem ? 'warning' : 'body'}
      maxFontSizeMultiplier={1.4}
      style={styles.message}
    >
      {text}
    </Words>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 0, textAlign: 'center' } });
