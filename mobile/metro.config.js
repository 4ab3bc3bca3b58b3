const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(process.cwd());

config.resolver.assetExts.push('tflite');

// Paper would bundle its own 1.3 MB icon font, of which the app draws nothing.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    name === '@expo/vector-icons/MaterialCommunityIcons' ? '@expo/vector-icons/Ionicons' : name,
    platform,
  );

module.exports = config;
