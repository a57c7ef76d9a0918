const fs = require('node:fs');
const path = require('node:path');
const fastifyStatic = require('@fastify/static');
const {StartError} = require('./settings');

// Expo puts a hash of the content in the name of each bundle and asset.
const HASHED_NAME = /[.-][\da-f]{32}(@[\d.]+x)?\./;

// src/config/endpoints.js looks for this tag.
const BACKEND_TAG = '<meta name="serves-translate" content="true">';

const setHeaders = (response, file) => {
  response.setHeader('Vary', 'Accept-Encoding');
  response.setHeader(
    'Cache-Control',
    HASHED_NAME.test(path.basename(file))
      ? 'public, max-age=31536000, immutable'
      : 'no-cache',
  );
};

/** A Fastify plugin that serves the web build in `root`. */
const webApp = root => async app => {
  const page = path.join(root, 'index.html');
  if (!fs.existsSync(page)) {
    throw new StartError(
      `There is no web app in ${root}. Build it with: npm run build:web`,
    );
  }

  // Read on each request, because a new build changes the bundle that it names.
  const sendPage = async (request, reply) => {
    const html = await fs.promises.readFile(page, 'utf8');
    return reply
      .type('text/html; charset=utf-8')
      .header('Cache-Control', 'no-cache')
      .send(html.replace('</head>', `${BACKEND_TAG}</head>`));
  };

  app.get('/', sendPage);
  app.get('/index.html', sendPage);
  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders,
  });
};

module.exports = {HASHED_NAME, webApp};
