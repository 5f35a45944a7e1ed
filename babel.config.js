// Gradle, Xcode and `npm run bundle` all bundle through Babel, so this check fails each of their release builds.
function assertHttpsApiUrl(apiUrl = '') {
  if (!/^https:\/\/[^\s/]+/.test(apiUrl)) {
    throw new Error(
      `PICKBAY_API_URL must be an https:// address in a release build, but is "${apiUrl}"`,
    );
  }
}

module.exports = api => {
  if (api.env('production')) {
    assertHttpsApiUrl(process.env.PICKBAY_API_URL);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        { include: ['PICKBAY_API_URL'] },
      ],
      'react-native-worklets/plugin',
    ],
  };
};
