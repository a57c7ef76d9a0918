// The package ships the built web app. npm runs this on every install too, which needs no build.
const {execSync} = require('node:child_process');
const path = require('node:path');

const root = path.join(__dirname, '..');
const {npm_command: command, npm_config_local_prefix: project} = process.env;

// An install from a git URL packs a clone on behalf of some other project.
const isPacking =
  ['pack', 'publish'].includes(command) || path.resolve(project) !== root;

if (isPacking) {
  // Both print to stderr, because `npm pack` gives the tarball's name on stdout.
  const options = {cwd: root, stdio: ['ignore', 2, 2]};
  execSync('node scripts/ensureInstalled.js', options);
  execSync('npm run build:web', options);
}
