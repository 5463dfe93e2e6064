module.exports = {
  presets: ['expo/internal/babel-preset'],
  overrides: [{ exclude: (file) => file?.includes('node_modules'), plugins: ['@lingui/babel-plugin-lingui-macro'] }],
};
