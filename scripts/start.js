// Starts the app for phones and the browser, with the suggestion server beside it.
const {spawn} = require('node:child_process');
const path = require('node:path');

// Like Expo's own server, this one listens to the local network so that a phone can reach it.
const server = spawn(
  process.execPath,
  [path.join(__dirname, '../server/main.js')],
  {
    env: {HOST: '0.0.0.0', ...process.env, PORT: ''},
    stdio: ['ignore', 'inherit', 'inherit'],
  },
);
process.on('exit', () => server.kill());

process.argv.splice(2, 0, 'start');
require('./expo');
