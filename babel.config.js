module.exports = (api) => {
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    // The preset would add the worklets plugin itself, but cannot give it options.
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [
      // A browser has no UI thread to send worklet source to, so it need not download it.
      [
        'react-native-worklets/plugin',
        { omitNativeOnlyData: web, substituteWebPlatformChecks: web },
      ],
    ],
  };
};
