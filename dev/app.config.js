const { expo } = require('../app.json');

// Plugins and icons only affect prebuild, and their relative paths do not resolve from dev/.
const { name, slug, version, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  scheme: 'tarjumo-dev',
  platforms: ['ios', 'android', 'web'],
};
