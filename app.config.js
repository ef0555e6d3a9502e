/** Sentry's plugin uploads source maps, and fails a build that has no token. */
module.exports = ({ config }) =>
  process.env.SENTRY_AUTH_TOKEN
    ? { ...config, plugins: [...config.plugins, '@sentry/react-native/expo'] }
    : config;
