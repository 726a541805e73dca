const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

// A worker starts its dev server in a subdirectory, when a test first needs one.
module.exports = () => {
  process.env.TEST_RUN_DIRECTORY = mkdtempSync(path.join(tmpdir(), 'readback-jest-'));
};
