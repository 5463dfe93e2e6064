module.exports = {
  presets: ['expo/internal/babel-preset'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
};
