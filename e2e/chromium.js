const { execFileSync } = require('node:child_process');

/** Returns CHROMIUM_PATH, or else the path of the `chromium` command. */
function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

module.exports = { findChromium };
