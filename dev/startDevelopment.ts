// Runs the server in the background and Expo in the foreground, which prints the app's addresses.
import './copyCanvasKit';

import { spawn } from 'node:child_process';
import path from 'node:path';

import { DEV_API_PORT } from './getApiUrl';

const server = spawn('tsx', [path.join(__dirname, 'startServer.ts')], {
  env: { ...process.env, PORT: String(DEV_API_PORT) },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn('expo', ['start', __dirname], { stdio: 'inherit' });

function stopAll(exitCode: number | null): void {
  process.exitCode ??= exitCode ?? 0;
  server.kill();
  expo.kill();
}

server.on('exit', stopAll);
expo.on('exit', stopAll);
process.on('SIGTERM', () => stopAll(0));
