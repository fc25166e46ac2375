const { request: sendRequest } = require('node:http');
const { getDefaultConfig } = require('expo/metro-config');

const SERVER_PATH_PATTERN = /^\/(v1|s)\//;

function forwardToServer(request, response) {
  const { method, headers, url: path } = request;
  const upstream = sendRequest(
    process.env.DEV_SERVER_URL,
    { method, headers, path },
    (upstreamResponse) => {
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    },
  );
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  request.pipe(upstream);
}

const config = getDefaultConfig(__dirname);

// Gives the app and the API one origin, as they have in production.
config.server.enhanceMiddleware = (serveBundle) => (request, response, next) =>
  SERVER_PATH_PATTERN.test(request.url)
    ? forwardToServer(request, response)
    : serveBundle(request, response, next);

module.exports = config;
