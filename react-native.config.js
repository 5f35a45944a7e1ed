// After a change here or in assets/, run `npx react-native-asset`.
module.exports = {
  assets: ['./assets/fonts'],
  // Android plays sounds only from res/raw, where react-native-asset puts no WAV file, so that copy is made by hand.
  iosAssets: ['./assets/sounds'],
};
