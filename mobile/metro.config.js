const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// The address is written into the code, so what was cached for another one is stale.
config.cacheVersion = `${config.cacheVersion} ${apiUrl}`;

// Metro asks for these once for each bundle, whichever tool wants the bundle.
config.transformer.getTransformOptions = (entryFiles, build, getDependencies) => {
  const isPhoneRelease = !build.dev && build.platform !== 'web';
  if (isPhoneRelease && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error("A phone release needs the shop's https address in EXPO_PUBLIC_API_URL.");
  }
  return getTransformOptions(entryFiles, build, getDependencies);
};

module.exports = config;
