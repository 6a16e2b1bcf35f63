const { getConfig } = require('expo/config');
const path = require('node:path');

module.exports = ({ projectRoot }) => {
  const { exp } = getConfig(path.join(projectRoot, '..'), { skipPlugins: true });
  const { name, slug, version, orientation, userInterfaceStyle } = exp;
  return {
    name,
    slug,
    version,
    orientation,
    userInterfaceStyle,
    platforms: [...exp.platforms, 'web'],
    web: { lang: 'ko', favicon: '../assets/brand-mark.png' },
  };
};
