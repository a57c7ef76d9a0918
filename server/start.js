const {createApp} = require('./app');
const {StartError, readSettings} = require('./settings');

const listenFailure = (error, host, port) =>
  ({
    EADDRINUSE: `Port ${port} is in use. Stop what uses it, or set PORT to another.`,
    EACCES: `Port ${port} needs more rights. Set PORT to one above 1023.`,
  })[error.code] ?? `Cannot listen on ${host}:${port} (${error.code}).`;

const listen = async ({host, defaultPort, plugin}) => {
  const {port, ...settings} = readSettings(defaultPort);
  const app = await createApp(settings);
  if (plugin) {
    await app.register(plugin);
  }
  await app.ready();
  const address = await app.listen({host, port}).catch(error => {
    throw new StartError(listenFailure(error, host, port));
  });
  ['SIGINT', 'SIGTERM'].forEach(signal =>
    process.once(signal, () => app.close()),
  );
  return address;
};

/** Runs the server as a command: prints its address, or why it cannot start. */
const start = async ({name, ...options}) => {
  try {
    console.log(`${name} is running at ${await listen(options)}`);
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    process.exitCode = 1;
  }
};

module.exports = {start};
