// Fails when a native bundle in dist/ contains development code. Needs `expo export --source-maps`.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|benchmarks)\//;

for (const platform of ['android', 'ios']) {
  const directory = join('dist/_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources,
    );
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`No source map in ${directory} lists /app/App.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or benchmarks/`);
}
