/** A failure that the person starting the server can put right, so it is shown with no stack. */
class StartError extends Error {}

const wholeNumber = (name, fallback, limit) => {
  const text = process.env[name]?.trim();
  if (!text) {
    return fallback;
  }
  if (!/^\d+$/.test(text) || Number(text) > limit) {
    throw new StartError(
      `${name} must be a whole number from 0 to ${limit}, not "${text}".`,
    );
  }
  return Number(text);
};

const readSettings = defaultPort => ({
  port: wholeNumber('PORT', defaultPort, 65535),
  rateLimit: wholeNumber('RATE_LIMIT', 60, 1000000),
  trustProxy: process.env.TRUST_PROXY?.trim() || false,
});

module.exports = {StartError, readSettings};
