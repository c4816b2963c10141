const {mergeConfig} = require('@react-native/metro-config');
const Metro = require('metro');
const fs = require('node:fs');
const path = require('node:path');

const previewConfig = require('./metro.config');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true&lazy=false';

const STATIC_FILES = {
  '/': {type: 'text/html', file: 'dev/preview/app.html'},
  '/desktop': {type: 'text/html', file: 'dev/preview/desktop.html'},
  '/panel.js': {type: 'text/javascript', file: 'dev/preview/panel.js'},
  '/MaterialIcons.ttf': {
    type: 'font/ttf',
    file: 'node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf',
  },
};

function serveStaticFile(request, response, next) {
  const [pathname] = request.url.split('?');
  const staticFile = STATIC_FILES[pathname];
  if (!staticFile) {
    next();
    return;
  }
  response.setHeader('Content-Type', staticFile.type);
  response.end(
    fs.readFileSync(path.join(previewConfig.projectRoot, staticFile.file)),
  );
}

/** Resolves the preview's URL once its bundle is built. `port` 0 picks a free port. */
async function startServer(port) {
  const {httpServer} = await Metro.runServer(
    mergeConfig(previewConfig, {server: {port}}),
    {
      host: HOST,
      unstable_extraMiddleware: [serveStaticFile],
    },
  );
  const url = `http://${HOST}:${httpServer.address().port}`;
  const response = await fetch(url + BUNDLE_PATH);
  await response.arrayBuffer();
  if (!response.ok) {
    throw new Error(`The preview bundle failed with status ${response.status}`);
  }
  return url;
}

module.exports = {startServer};
