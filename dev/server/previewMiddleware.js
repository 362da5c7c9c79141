const path = require('node:path');
const serveStatic = require('serve-static');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const staticServers = [
  'dev/public',
  'dev/samples',
  'node_modules/canvaskit-wasm/bin/full',
  'node_modules/onnxruntime-web/dist',
].map((directory) =>
  serveStatic(path.join(PROJECT_DIRECTORY, directory), { extensions: ['html'] }),
);

/** Serves the preview's pages, samples and WebAssembly, and passes every other request to Expo. */
module.exports = function servePreview(request, response, next) {
  const { searchParams } = new URL(request.url, 'http://localhost');
  if (request.headers['expo-platform'] || searchParams.has('platform')) return next();

  const serveFrom = (index) =>
    index < staticServers.length
      ? staticServers[index](request, response, () => serveFrom(index + 1))
      : next();
  serveFrom(0);
};
