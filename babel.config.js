module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module:react-native-dotenv',
      { moduleName: '@env', allowlist: ['GEOCODER_URL'], quiet: true },
    ],
    ['module-resolver', { alias: { src: './src' } }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
