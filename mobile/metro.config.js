const { getDefaultConfig } = require('expo/metro-config');

// The working folder rather than this one, since the dev entry shares this file.
const config = getDefaultConfig(process.cwd());

// The browser's QR decoder ships with the app instead of coming from a CDN.
config.resolver.assetExts.push('wasm');
// The web build inlines the app's config, which Metro's cache would otherwise keep from an earlier build.
config.cacheVersion = `${process.env.API_URL} ${process.env.APP_ID}`;

module.exports = config;
