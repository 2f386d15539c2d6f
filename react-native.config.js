module.exports = {
  dependencies: {
    // On iPad, Drive signs in through the browser: see src/store/device/cloud/google.ts.
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};
