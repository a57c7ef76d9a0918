// Runs the given npm scripts side by side, and fails if any does.
const {spawn} = require('node:child_process');

for (const script of process.argv.slice(2)) {
  spawn(`npm run ${script}`, {shell: true, stdio: 'inherit'}).on(
    'exit',
    code => (process.exitCode ||= code ?? 1),
  );
}
