const cors = require('@fastify/cors');
const rateLimiter = require('@fastify/rate-limit');
const fastify = require('fastify');
const {TRANSLATION_LANGUAGES} = require('../src/config/languages');
const {loadEntries} = require('./dictionary/entries');
const {createTranslator} = require('./dictionary/translator');
const {BODY_LIMIT, refuse, refuseError} = require('./refusals');
const {StartError} = require('./settings');

const schema = {
  body: {
    type: 'object',
    required: ['term', 'from', 'to'],
    properties: {
      term: {type: 'string', pattern: '\\S'},
      from: {type: 'string'},
      to: {type: 'string'},
    },
  },
};

const createServer = (trustProxy, requestTimeout) => {
  try {
    return fastify({
      trustProxy,
      bodyLimit: BODY_LIMIT,
      requestTimeout,
      // Node looks for late requests only every 30 s, and goes by the longer of its two limits.
      http: {
        headersTimeout: requestTimeout,
        connectionsCheckingInterval: Math.ceil(requestTimeout / 20),
      },
      forceCloseConnections: true,
      ajv: {customOptions: {coerceTypes: false}},
    });
  } catch (error) {
    throw trustProxy
      ? new StartError(
          `TRUST_PROXY must list addresses or ranges (${error.message}).`,
        )
      : error;
  }
};

/**
 * The backend, not yet listening. `rateLimit` is requests a minute for each address; 0 lifts it.
 * `requestTimeout` is the milliseconds that a request may take to arrive.
 */
const createApp = async ({rateLimit, trustProxy, requestTimeout = 10000}) => {
  const translate = createTranslator(loadEntries());
  const app = createServer(trustProxy, requestTimeout);

  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(refuseError);
  app.setNotFoundHandler((request, reply) => refuse(reply, 'not_found'));
  await app.register(cors, {methods: ['POST'], maxAge: 86400});
  await app.register(rateLimiter, {global: false});

  const config = {
    rateLimit: rateLimit > 0 && {max: rateLimit, timeWindow: '1 minute'},
  };
  app.post('/translate', {schema, config}, ({body}, reply) => {
    if (body.from !== 'it' || !Object.hasOwn(TRANSLATION_LANGUAGES, body.to)) {
      return refuse(reply, 'unsupported_language');
    }
    const suggestion = translate(body.term, body.to);
    return suggestion ? {suggestion} : refuse(reply, 'unknown_word');
  });

  return app;
};

module.exports = {createApp};
