import { PDFDocument } from 'pdf-lib/cjs';

import type { LibraryPaper } from '@/api/library';

// The default of server/dev/settings.py.
const ADMIN_HEADERS = { Authorization: 'Bearer development-only-admin-token-000' };

/** Adds a paper of two blank pages to a test server. They are narrow, so that tests stay quick. */
export async function addLibraryPaper(
  apiUrl: string,
  changes: Partial<Pick<LibraryPaper, 'title' | 'subject' | 'edition' | 'grade' | 'term'>> = {},
): Promise<LibraryPaper> {
  const document = await PDFDocument.create();
  document.addPage([70, 700]);
  document.addPage([35, 700]);
  const metadata = { title: 'Algebra', subject: 'math', edition: 'PEP', grade: 7, term: 'final' };
  const body = new FormData();
  for (const [name, value] of Object.entries({ ...metadata, ...changes })) {
    body.append(name, String(value));
  }
  body.append('file', new Blob([new Uint8Array(await document.save())]), 'paper.pdf');
  const response = await fetch(`${apiUrl}/admin/library`, {
    method: 'POST',
    headers: ADMIN_HEADERS,
    body,
  });
  if (!response.ok) throw new Error(`The upload was refused: ${await response.text()}`);
  return response.json();
}

export async function removeLibraryPaper(apiUrl: string, id: string): Promise<void> {
  await fetch(`${apiUrl}/admin/library/${id}`, { method: 'DELETE', headers: ADMIN_HEADERS });
}
