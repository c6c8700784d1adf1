/** Screens and languages are evaluated when first used, not at start-up. */
function isLazyImport(specifier) {
  return /Screen$|\/locales\/|^moment\/locale\//.test(specifier);
}

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      { lazyImportExportTransform: isLazyImport },
    ],
  ],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
