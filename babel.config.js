module.exports = {
  presets: ['babel-preset-expo'],
  // Inlines the drizzle-kit migrations.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
