module.exports = (api) => {
  // A browser runs worklets as plain functions, and need not download a second copy of each as text.
  const omitNativeOnlyData = api.caller((caller) => caller?.platform === 'web');
  return {
    // Presets run last to first, and worklets must be made after the React Compiler has run.
    presets: [
      { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData }]] },
      ['babel-preset-expo', { worklets: false, reanimated: false }],
    ],
  };
};
