const { getDefaultConfig } = require('expo/metro-config');
const { bundleInjected } = require('./scripts/bundleInjected');

bundleInjected();

module.exports = getDefaultConfig(__dirname);
