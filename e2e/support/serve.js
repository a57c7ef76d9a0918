const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');

/**
 * Runs a script of server/ on a free loopback port, by default the command that serves dist/.
 * Resolves to {origin, stop}.
 */
const serve = async (script = 'cli.js', env = {}) => {
  const server = spawn(
    process.execPath,
    [path.resolve(__dirname, '../../server', script)],
    {
      env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...env},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(server, 'exit');
  const stop = () => {
    server.kill();
    return exited;
  };
  process.once('exit', stop);
  const [line] = await Promise.race([
    once(server.stdout, 'data'),
    exited.then(() => {
      throw new Error('The server did not start.');
    }),
  ]);
  return {origin: String(line).match(/http:\S+/)[0], stop};
};

module.exports = {serve};
