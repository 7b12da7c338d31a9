import { StyleSheet } from 'react-native';
import { LabelledButton } from '@/components/Buttons';
import { Panel } from '@/components/Panel';
import { Words } from '@/components/Typography';
import { tones } from '@/constants/theme';
import type { Fault } from '@/state/saveStore';
import { useSave } from '@/state/useSave';

export const FAULT_SENTENCES: Record<Fault, string> = {
  unreadable:
    'The saved progress could not be read, so nothing can be saved until the app is opened again. It has not been changed.',
  newer:
    'The saved progress is from a newer version of this app, so nothing can be saved until the app is updated. It has not been changed.',
  damaged:
    'The saved progress was damaged. All that could be read has been restored, and the damaged copy is kept aside on this device.',
  'write-failed':
    'A change could not be saved, perhaps because the device is full. Earlier progress is safe.',
  'write-retried': 'A change was saved only at the second try. Nothing was lost.',
};

/** Tells an adult what the error icon meant. */
export function SaveNotice({ onErase }: { onErase: () => void }) {
  const fault = useSave((state) => state.blocked ?? state.writeFault);
  const damaged = useSave((state) => state.damaged);
  if (!fault && !damaged) return null;

  return (
    <Panel testID="save-notice" role="alert" style={styles.notice}>
      {fault && <Words>{FAULT_SENTENCES[fault]}</Words>}
      {damaged && (
        <>
          <Words>{FAULT_SENTENCES.damaged}</Words>
          <LabelledButton
            testID="erase-damaged"
            label="Erase damaged copy"
            icon="trash"
            style={styles.erase}
            onPress={onErase}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: tones.coral.tint },
  erase: { alignSelf: 'flex-start', maxWidth: '100%' },
});
