import { AppState } from 'react-native';

/**
 * Runs slow work once the frame being prepared is on screen. An app that is leaving the screen
 * gets no more frames and may be killed, so then the work runs at once.
 */
export function afterPaint(work: () => void) {
  let done = false;
  const leaving = AppState.addEventListener('change', run);
  requestAnimationFrame(() => setTimeout(run));

  function run() {
    if (done) return;
    done = true;
    leaving.remove();
    work();
  }
}
