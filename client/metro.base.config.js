const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro config of the Expo project in `projectDirectory`: this one or a dev entry. */
exports.createMetroConfig = (projectDirectory) =>
  withNativeWind(getDefaultConfig(projectDirectory), {
    input: `${__dirname}/global.css`,
    configPath: `${__dirname}/tailwind.config.ts`,
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
