const path = require('node:path');
const { metroConfig } = require('../scripts/metroConfig');

const config = metroConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// Terser's fast mode. This bundle only crosses loopback, so its build time matters more than its size.
config.transformer.minifierConfig = { ...config.transformer.minifierConfig, compress: false };

module.exports = config;
