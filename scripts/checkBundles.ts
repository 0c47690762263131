// Bundles the production entry for iOS and Android, and fails if a bundle holds development code.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|testing|e2e)\//;

const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
execSync(`expo export ${platformOptions} --source-maps --no-bytecode --no-minify`, {
  env: { API_URL: 'https://api.example.com', ...process.env },
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const directory = path.join('dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName): string[] => {
      return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources;
    });
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(`The ${platform} source maps list no file of src/`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
