import { Audio } from 'expo-av';
import chimeFile from '@assets/sounds/chime.wav';
import { Diagnostics } from './diagnostics';

// One player, loaded once: a device runs out of them if each play makes its own.
const chime = new Audio.Sound();

chime.loadAsync(chimeFile).catch(() => Diagnostics.report('asset', { reason: 'sound' }));

export function playChime() {
  chime.replayAsync().catch(() => {
    // Not loaded, or refused during a call or in the background. The green check says the same.
  });
}
