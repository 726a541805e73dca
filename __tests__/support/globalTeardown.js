const { readdirSync, rmSync } = require('node:fs');
const path = require('node:path');

const { stopTestServer } = require('../../dev/testServer');

module.exports = () => {
  const runDirectory = process.env.TEST_RUN_DIRECTORY;
  for (const name of readdirSync(runDirectory)) stopTestServer(path.join(runDirectory, name));
  rmSync(runDirectory, { recursive: true });
};
