// Starts and stops a dev server with a temporary database, for the phone and portal tests.
const { execFileSync, spawn } = require('node:child_process');
const fs = require('node:fs');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const POSTGRES_URL = process.env.DATABASE_URL ?? 'postgresql://localhost/readback';
const STATE_FILE_NAME = 'server.json';
const LOG_FILE_NAME = 'server.log';
const POLL_INTERVAL_MS = 200;
const START_TIMEOUT_MS = 240_000;

async function findFreePort() {
  const server = net.createServer();
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

function isListening(port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, '127.0.0.1');
    socket.on('connect', () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

function readState(directory) {
  const statePath = path.join(directory, STATE_FILE_NAME);
  return fs.existsSync(statePath) ? JSON.parse(fs.readFileSync(statePath, 'utf8')) : null;
}

function formatDatabaseUrl(databaseName) {
  const url = new URL(POSTGRES_URL);
  url.pathname = databaseName;
  return url.href;
}

const getTestDatabaseUrl = (directory) => formatDatabaseUrl(readState(directory).databaseName);

/** Returns the address of the server that belongs to `directory`, which it starts if needed. */
async function ensureTestServer(directory, environment = {}) {
  const { port } = readState(directory) ?? (await startTestServer(directory, environment));
  return `http://127.0.0.1:${port}`;
}

async function startTestServer(directory, environment) {
  fs.mkdirSync(directory, { recursive: true });
  const port = await findFreePort();
  const databaseName = `readback_app_test_${process.pid}_${port}`;

  const logPath = path.join(directory, LOG_FILE_NAME);
  const log = fs.openSync(logPath, 'w');

  const child = spawn('server/.venv/bin/python', ['-m', 'dev.server'], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', log, log],
    env: {
      ...process.env,
      DEV_LIBRARY_DIR: undefined,
      PORT: String(port),
      DATABASE_URL: formatDatabaseUrl(databaseName),
      STORAGE_DIR: path.join(directory, 'storage'),
      ...environment,
    },
  });
  child.unref();
  const state = { port, databaseName, pid: child.pid };
  fs.writeFileSync(path.join(directory, STATE_FILE_NAME), JSON.stringify(state));

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isListening(port))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      const output = fs.readFileSync(logPath, 'utf8');
      stopTestServer(directory);
      throw new Error(`Dev server did not start on port ${port}:\n${output}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return state;
}

/** Stops the server that belongs to `directory`, and deletes its database and files. */
function stopTestServer(directory) {
  const state = readState(directory);
  if (!state) return;
  try {
    process.kill(state.pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
  execFileSync('dropdb', [
    '--if-exists',
    '--force',
    '--maintenance-db',
    formatDatabaseUrl('postgres'),
    state.databaseName,
  ]);
  fs.rmSync(directory, { recursive: true, maxRetries: 3 });
}

module.exports = { START_TIMEOUT_MS, ensureTestServer, getTestDatabaseUrl, stopTestServer };
