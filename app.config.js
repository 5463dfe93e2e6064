// WEB_BASE_PATH is the folder that the web build is served from, such as /fuel. Everything else is in app.json.
module.exports = ({ config }) => ({
  ...config,
  experiments: {
    ...config.experiments,
    baseUrl: (process.env.WEB_BASE_PATH ?? '').replace(/^\/*(.*?)\/*$/, (_, path) => path && `/${path}`),
  },
});
