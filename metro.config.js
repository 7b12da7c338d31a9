const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A browser compiles a function in brackets while the script downloads, off the main thread.
// Otherwise it stops to compile each module as it starts.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
