import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';
import {
  API_PORT,
  API_URL,
  DATABASE_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['camera'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--font-render-hinting=none',
        '--enable-unsafe-swiftshader',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${path.join(__dirname, 'e2e/fixtures/camera.mjpeg')}`,
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
    },
    { name: 'benchmark', testDir: 'e2e/benchmarks', testMatch: '*.bench.ts', timeout: 900_000 },
  ],
  webServer: [
    {
      // A database left by another checkout would name library files that this one lacks.
      command: '(cd server && .venv/bin/python -m dev drop) && tsx dev/startServer.ts',
      url: `${API_URL}/health`,
      env: {
        PORT: String(API_PORT),
        DATABASE_URL,
        OBJECT_STORE_URL: path.join(__dirname, `server/var/e2e-objects-${API_PORT}`),
      },
      timeout: 180_000,
    },
    {
      command: `python3 -m http.server ${PREVIEW_PORT} --bind 127.0.0.1 --directory dev/dist`,
      url: PREVIEW_URL,
      stderr: 'ignore',
    },
  ],
});
