module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Jest runs CommonJS, where `import()` has to become `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
