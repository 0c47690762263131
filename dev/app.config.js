module.exports = {
  name: 'Reblank',
  slug: 'reblank',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: '../src/assets/icon.png' },
};
