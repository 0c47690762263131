// Copies Skia's WebAssembly build to the directory that the preview serves.
import { copyFileSync } from 'node:fs';
import path from 'node:path';

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  copyFileSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    path.join(__dirname, 'public', fileName),
  );
}
