import { openBrowserAsync } from 'expo-web-browser';

/** Resolves to false on a device that has no browser. */
export const openLink = (url: string): Promise<boolean> =>
  openBrowserAsync(url).then(
    () => true,
    () => false,
  );
