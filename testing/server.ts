import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const START_TIMEOUT_MS = 120_000;

// One process runs the three commands, because importing the server takes seconds. SIGINT ends `api`.
const SERVER_SCRIPT = `
from dev.__main__ import cli
try:
    cli(["prepare", "--no-seed"], standalone_mode=False)
    cli(["api"], standalone_mode=False)
finally:
    cli(["drop"], standalone_mode=False)
`;

export interface TestServer {
  /** Set once the file's tests run. */
  apiUrl: string;
}

function createDatabaseUrl(): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? 'postgresql://postgres@127.0.0.1');
  return `${url.href.replace(/(\/\/[^/]*).*/, '$1')}/reblank_jest_${randomUUID().slice(0, 8)}`;
}

function waitForPort(apiProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    function readOutput(chunk: Buffer): void {
      output += chunk.toString();
      const port = /listening on port (\d+)/.exec(output)?.[1];
      if (port) resolve(port);
    }
    apiProcess.stdout?.on('data', readOutput);
    apiProcess.stderr?.on('data', readOutput);
    apiProcess.on('error', reject);
    apiProcess.on('exit', (status) => reject(new Error(`API exited with ${status}:\n${output}`)));
  });
}

/**
 * Runs the server's dev API, without a worker, for the tests of the calling file. It has a free
 * loopback port, and a database and an object store of its own. `settings` are environment variables.
 */
export function startTestServer(settings: Record<string, string> = {}): TestServer {
  const server = { apiUrl: '' };
  const env = {
    ...process.env,
    ...settings,
    DATABASE_URL: createDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: '0',
  };
  let objectDirectory: string;
  let apiProcess: ChildProcess | undefined;

  beforeAll(async () => {
    objectDirectory = await mkdtemp(path.join(tmpdir(), 'reblank-objects-'));
    Object.assign(env, { OBJECT_STORE_URL: objectDirectory });
    apiProcess = spawn(PYTHON_PATH, ['-c', SERVER_SCRIPT], { cwd: SERVER_DIRECTORY, env });
    server.apiUrl = `http://127.0.0.1:${await waitForPort(apiProcess)}`;
  }, START_TIMEOUT_MS);

  afterAll(async () => {
    if (apiProcess?.kill('SIGINT')) await once(apiProcess, 'exit');
    await rm(objectDirectory, { recursive: true });
  });

  return server;
}
