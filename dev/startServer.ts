// Prepares the database, then runs the API, a worker and the preview's PDF printer.
import { execSync } from 'node:child_process';
import path from 'node:path';

import concurrently from 'concurrently';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const DEV_ENTRY = '.venv/bin/python -m dev';

execSync(`${DEV_ENTRY} prepare`, { cwd: SERVER_DIRECTORY, stdio: 'inherit' });

concurrently(
  [
    { name: 'api', command: `${DEV_ENTRY} api` },
    // The worker exits with status 0 when PostgreSQL restarts, and only failures are restarted.
    { name: 'worker', command: `${DEV_ENTRY} worker; exit 1` },
    { name: 'print', command: 'tsx startPrintServer.ts', cwd: __dirname },
  ],
  { cwd: SERVER_DIRECTORY, prefix: 'name', restartTries: -1, restartDelay: 2000 },
);
