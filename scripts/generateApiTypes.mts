// Writes the app's API types from the server's OpenAPI file. With --check, fails if they are stale.
import { readFileSync, writeFileSync } from 'node:fs';
import { URL } from 'node:url';

import openapiTypescript, { astToString } from 'openapi-typescript';
import typescript from 'typescript';

const OPENAPI_URL = new URL('../server/openapi.json', import.meta.url);
const OUTPUT_URL = new URL('../src/api/schema.d.ts', import.meta.url);
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const nodes = await openapiTypescript(OPENAPI_URL, {
  defaultNonNullable: false,
  transform: (schema) =>
    schema.format === 'binary' ? typescript.factory.createTypeReferenceNode('Blob') : undefined,
});
const source = HEADER + astToString(nodes);

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_URL, source);
} else if (readFileSync(OUTPUT_URL, 'utf8') !== source) {
  throw new Error('src/api/schema.d.ts is stale: run `npm run generate:api`');
}
