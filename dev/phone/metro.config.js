const { cpSync } = require('node:fs');

// Expo takes the web page's template only from inside the project that it bundles.
cpSync(`${__dirname}/../../mobile/public`, `${__dirname}/public`, { recursive: true });

module.exports = require('@bluehour/mobile/metro.config');
