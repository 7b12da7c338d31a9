import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { postingDiagnostics } from './post';

export const Diagnostics = postingDiagnostics({
  endpoint: Constants.expoConfig?.extra?.diagnosticsEndpoint,
  appVersion: Constants.expoConfig?.version,
  platform: Platform.OS,
});
