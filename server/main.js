const {start} = require('./start');

start({
  name: 'The translation server',
  host: process.env.HOST || '127.0.0.1',
  defaultPort: 8787,
});
