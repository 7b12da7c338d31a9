export function onUncaughtError(listener: () => void) {
  addEventListener('error', listener);
}
