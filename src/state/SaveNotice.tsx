import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Typography';
import { useAnnouncement } from '@/components/useAnnouncement';
import { tones } from '@/constants/theme';
import { SENTENCES } from './sentences';
import { useSave } from './useSave';

/** Tells an adult what the error icon meant. */
export function SaveNotice() {
  const fault = useSave((state) => state.blocked ?? state.writeFault);
  const damaged = useSave((state) => state.damaged);
  const sentences = [fault && SENTENCES[fault], damaged && SENTENCES.damaged].filter(Boolean);
  useAnnouncement(sentences.join(' '));
  if (sentences.length === 0) return null;

  return (
    <Panel testID="save-notice" style={styles.notice}>
      <Words>{sentences.join(' ')}</Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: tones.coral.tint },
});
