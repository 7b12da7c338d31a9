// Stand-ins for the libraries that need a device, for the screen tests.
const mockDevice = {
  codes: [],
  replay: jest.fn(async () => {}),
  openBrowser: jest.fn(async () => {}),
  fontError: null,
};

jest.mock('expo-av', () => ({
  Audio: {
    Sound: class {
      loadAsync = async () => {};
      replayAsync = mockDevice.replay;
    },
  },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({
  isLoaded: () => true,
  useFonts: () => [!mockDevice.fontError, mockDevice.fontError],
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: mockDevice.openBrowser }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/services/diagnostics', () => ({
  Diagnostics: require('@/services/diagnostics/events').localDiagnostics(mockDevice.codes),
}));

global.device = mockDevice;
