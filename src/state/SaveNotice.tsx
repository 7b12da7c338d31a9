import { StyleSheet } from 'react-native';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Typography';
import { useAnnouncement } from '@/components/useAnnouncement';
import { tones } from '@/constants/theme';
import { FAULT_SENTENCES, LOSS_SENTENCES } from './sentences';
import { useSave } from './useSave';

/** Tells an adult what the error icon meant. */
export function SaveNotice() {
  const fault = useSave((state) => state.blocked ?? state.writeFault);
  const loss = useSave((state) => state.loss);
  const notice = [fault && FAULT_SENTENCES[fault], loss && LOSS_SENTENCES[loss]]
    .filter(Boolean)
    .join('\n\n');
  useAnnouncement(notice);
  if (!notice) return null;

  return (
    <Panel testID="save-notice" style={styles.notice}>
      <Words>{notice}</Words>
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: tones.coral.tint },
});
