// Fails if a production bundle in dist/ holds a module from dev/ or from the tests.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/_expo/static/js');
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test|bench|scripts)\//;

for (const platform of ['android', 'ios']) {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const sources = readdirSync(directory)
    .filter(name => name.endsWith('.map'))
    .flatMap(
      name =>
        JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
    );
  if (!sources.some(source => /^\/?App\.js$/.test(source))) {
    throw new Error(
      `the ${platform} source map does not list App.js at its root`,
    );
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle holds ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
