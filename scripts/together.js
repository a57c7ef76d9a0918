// Runs the given npm scripts side by side, and fails if any does. The first may have time limits
// to keep, so the others get only the processor time that it leaves.
const {spawn} = require('node:child_process');
const os = require('node:os');

const run = script =>
  spawn(`npm run ${script}`, {shell: true, stdio: 'inherit'}).on(
    'exit',
    code => (process.exitCode ||= code ?? 1),
  );

const [first, ...others] = process.argv.slice(2);
run(first);
os.setPriority(os.constants.priority.PRIORITY_LOW);
others.forEach(run);
