module.exports = require('@bluehour/mobile/metro.config');
