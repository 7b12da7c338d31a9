// Adds to app.json. Relative addresses let the web export play from any folder of a site. They are
// for that export alone, as on a phone they would also rename every bundled asset.
const exportingWeb = process.argv.includes('export') && process.argv.includes('web');

module.exports = ({ config }) =>
  exportingWeb ? { ...config, experiments: { ...config.experiments, baseUrl: '.' } } : config;
