import type { HtmlToPdf } from '@/platform/htmlToPdf';

import { getPrintServerPort } from '../getPrintServerPort';
import type { FakeDependencies } from './fakePlatform';

/** Prints through dev/startPrintServer.ts, because a web page cannot print itself to a file. */
export function createFakeHtmlToPdf({ apiUrl }: FakeDependencies): HtmlToPdf {
  return {
    async print(html) {
      const port = getPrintServerPort(Number(new URL(apiUrl).port));
      const response = await fetch(`http://127.0.0.1:${port}`, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`The print server failed: ${await response.text()}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
