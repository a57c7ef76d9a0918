// Exports the iOS and Android bundles as Hermes bytecode, as a release build does.
const options = '--platform ios --platform android --output-dir .cache/phones';
process.argv.splice(2, 0, 'export', ...options.split(' '));

// For Linux, npm's hermes-compiler holds only an x64 program.
if (process.platform === 'linux' && process.arch !== 'x64') {
  console.warn(`No Hermes compiler for ${process.arch}: exporting JavaScript.`);
  process.argv.push('--no-bytecode');
}

require('./expo');
