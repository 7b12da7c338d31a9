/** Calls back on an error that nothing caught, then lets React Native deal with it as usual. */
export function onUncaughtError(listener: () => void) {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener();
    usual(error, isFatal);
  });
}
