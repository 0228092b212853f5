const { getDefaultConfig } = require('expo/metro-config');

// The working folder rather than this one, since the dev entry shares this file.
const config = getDefaultConfig(process.cwd());

// The browser's QR decoder ships with the app instead of coming from a CDN.
config.resolver.assetExts.push('wasm');

// The web build writes the app's config into one module, and Metro's cache key knows nothing of
// that. Compiling this module afresh keeps an earlier build's address out, and the rest cached.
const holdsAppConfig = ({ output }) => output.some(({ data }) => /"apiUrl\\?":/.test(data.code));
config.cacheStores = config.cacheStores.map((store) => ({
  async get(key) {
    const cached = await store.get(key);
    return cached && holdsAppConfig(cached) ? null : cached;
  },
  set: (key, compiled) => store.set(key, compiled),
  clear: () => store.clear(),
}));

module.exports = config;
