const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');

/** Serves dist/ with the installed command, on a free loopback port. Resolves to {origin, stop}. */
const serve = async () => {
  const server = spawn(
    process.execPath,
    [path.join(__dirname, '../../server/cli.js')],
    {
      env: {...process.env, PORT: '0'},
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const stop = () => server.kill();
  process.once('exit', stop);
  const [line] = await once(server.stdout, 'data');
  return {origin: String(line).match(/http:\S+/)[0], stop};
};

module.exports = {serve};
