const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On the web a module runs when it is first used, so a launch does not pay for every library.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

// Icons and thumbnails need none of the touch handling that react-native-svg adds on the web.
config.resolver.resolveRequest = (context, name, platform) =>
  platform === 'web' &&
  name === 'react-native-svg' &&
  /lucide-react-native|yard-picture/.test(context.originModulePath)
    ? { type: 'sourceFile', filePath: require.resolve('./src/ui/svg-tags.ts') }
    : context.resolveRequest(context, name, platform);

module.exports = config;
