// Runs the Expo CLI, from any shell, with no call to Expo's servers: no account, no telemetry.
import './install.mjs';

Object.assign(process.env, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });

await import('../node_modules/expo/bin/cli');
