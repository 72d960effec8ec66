const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const baseConfig = require('../metro.config');

const FONT_DIRECTORY = path.join(__dirname, '../assets/fonts');

/** The files that the page needs besides the bundle, by URL path. */
const STATIC_FILES = new Map([
  ['/', { filePath: path.join(__dirname, 'index.html'), contentType: 'text/html; charset=utf-8' }],
  ...fs
    .readdirSync(FONT_DIRECTORY)
    .map((name) => [
      `/fonts/${name}`,
      { filePath: path.join(FONT_DIRECTORY, name), contentType: 'font/ttf' },
    ]),
]);

/** Selects the renderer. No other module is replaced. */
function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName.replace(/^react-native(?=\/|$)/, 'react-native-web');
  return context.resolveRequest(
    { ...context, preferNativePlatform: false },
    webModuleName,
    platform,
  );
}

function addStaticFiles(metroMiddleware) {
  return (request, response, next) => {
    const file = STATIC_FILES.get(request.url.split('?')[0]);
    if (!file) return metroMiddleware(request, response, next);
    response.setHeader('Content-Type', file.contentType);
    return response.end(fs.readFileSync(file.filePath));
  };
}

/** Metro's default reporter needs Node 22. */
function reportEvent(event) {
  if (event.type === 'server_listening')
    console.log(`Dropwise preview: http://localhost:${event.port}/`);
  else if (event.error) console.error(event.error.message);
}

module.exports = mergeConfig(baseConfig, {
  // The default leaves one core idle, which doubles the first build on two cores.
  maxWorkers: os.availableParallelism(),
  resolver: { platforms: ['web'], resolveRequest },
  // Compression takes a third of the first production build, and saves 5% of its size.
  transformer: { minifierConfig: { ...baseConfig.transformer.minifierConfig, compress: false } },
  server: { enhanceMiddleware: addStaticFiles },
  reporter: { update: reportEvent },
});
