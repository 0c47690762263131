// Replaces expo-print in the preview: answers a POST of HTML with the PDF that Chromium prints.
import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { getPrintServerPort } from './getPrintServerPort';

async function printHtml(html: string): Promise<Buffer> {
  const { chromium } = await import('@playwright/test');
  const executablePath =
    process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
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
