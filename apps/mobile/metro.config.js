const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Generated JSON with this extension stays out of the bytecode. See src/ports/bundled-content.ts.
config.resolver.assetExts.push('content');

config.transformer.getTransformOptions = async () => ({
  transform: {
    // Leaves imports to Babel, as `lazyImports` in babel.config.js requires.
    experimentalImportSupport: false,
    // Evaluates each module on first use, which keeps content and device libraries out of start-up.
    inlineRequires: true,
  },
});

// A release build inlines these values into cached modules, and the default cache key omits them.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

module.exports = config;
