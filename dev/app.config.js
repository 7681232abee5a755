const { version } = require('../package.json');

module.exports = {
  name: 'Sofabeam',
  slug: 'sofabeam',
  version,
  platforms: ['web'],
  web: { favicon: '../assets/favicon.png' },
};
