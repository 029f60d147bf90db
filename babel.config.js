module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports so that unused Paper components stay out of the bundle.
    production: { plugins: ['react-native-paper/babel'] }
  }
}
