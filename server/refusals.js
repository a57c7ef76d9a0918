const {TRANSLATION_LANGUAGES} = require('../src/config/languages');

const BODY_LIMIT = 4096;

const targets = Object.keys(TRANSLATION_LANGUAGES).join(', ');

// Fixed texts, so that no answer repeats what was sent.
const REFUSALS = {
  malformed_body: [
    400,
    'Send JSON such as {"term": "pane", "from": "it", "to": "en"}.',
  ],
  not_found: [404, 'Nothing is here. The endpoint is POST /translate.'],
  unknown_word: [404, 'The dictionary has no translation of this word.'],
  body_too_large: [413, `The body is over ${BODY_LIMIT} bytes.`],
  unsupported_media_type: [415, 'Send the body as application/json.'],
  unsupported_language: [422, `"from" must be it, and "to" one of ${targets}.`],
  too_many_requests: [429, 'Too many requests. Try again in a minute.'],
  server_error: [500, 'The server failed.'],
};

const refuse = (reply, error) => {
  const [status, message] = REFUSALS[error];
  reply.code(status).send({error, message});
};

const refuseError = (error, request, reply) => {
  const status = error.statusCode ?? 500;
  if (status >= 500) {
    // The error's message could hold the word.
    console.error(`A request failed with ${error.code ?? error.name}.`);
    refuse(reply, 'server_error');
    return;
  }
  const known = Object.keys(REFUSALS).find(key => REFUSALS[key][0] === status);
  refuse(reply, known ?? 'not_found');
};

module.exports = {BODY_LIMIT, refuse, refuseError};
