module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Metro handles import() itself, and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
