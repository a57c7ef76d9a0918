#!/usr/bin/env node
const path = require('node:path');
const {start} = require('./start');
const {webApp} = require('./webApp');

start({
  name: 'Italian Vocabulary Flashcard',
  host: '127.0.0.1',
  defaultPort: 8080,
  plugin: webApp(path.join(__dirname, '../dist')),
});
