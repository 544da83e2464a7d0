module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be the last one.
  plugins: ['react-native-worklets/plugin'],
};
