module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no import() without an experimental flag.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
