// Replaces expo-print in the preview: answers a POST of HTML with the PDF that Chromium prints.
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Browser } from '@playwright/test';

import { findChromium } from './findChromium';
import { getPrintServerPort } from './getPrintServerPort';

let sharedBrowser: Browser | undefined;

async function launchBrowser(): Promise<Browser> {
  const { chromium } = await import('@playwright/test');
  // Playwright's signal handlers would keep this process alive. Chromium exits with its pipe.
  return chromium.launch({
    executablePath: findChromium(),
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
}

async function printHtml(html: string): Promise<Buffer> {
  if (!sharedBrowser?.isConnected()) sharedBrowser = await launchBrowser();
  const page = await sharedBrowser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

createServer(async (request, response) => {
  response.setHeader('Access-Control-Allow-Origin', '*');
  try {
    response.end(await printHtml(await text(request)));
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}).listen(getPrintServerPort(Number(process.env.PORT)), '127.0.0.1');
