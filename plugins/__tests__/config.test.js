const { execFileSync } = require('node:child_process');

const introspect = ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'];
const config = JSON.parse(execFileSync(process.execPath, introspect, { encoding: 'utf8' }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android asks for INTERNET and MODIFY_AUDIO_SETTINGS, and nothing else', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
  ]);
});

test('iOS has no usage string', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription/.test(key))).toEqual([]);
});

test("Android's cloud backup is off, and nothing is mirrored", () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:supportsRtl': 'false',
  });
});

test('both start in landscape, either way up', () => {
  expect(application.activity[0].$['android:screenOrientation']).toBe('sensorLandscape');
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('no diagnostics endpoint ships, and no update is fetched', () => {
  expect([config.extra.diagnosticsEndpoint, config.updates.enabled]).toEqual(['', false]);
});
