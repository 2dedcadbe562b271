/** Their entry points import every locale or element, and those imports have no side effects. */
const LAZY_PACKAGE_PATTERN = /node_modules[\\/](zod|react-native-svg)[\\/]/;

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['react-native-unistyles/plugin', { root: 'src' }]],
  overrides: [
    {
      // A function, because Metro also loads this file without a `filePath`, which fails a RegExp.
      test: (filePath) => LAZY_PACKAGE_PATTERN.test(filePath),
      // Defers default and namespace imports, which Metro's `inlineRequires` does not.
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
